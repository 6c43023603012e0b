import { useRef } from 'react';

import { SPACING } from '../styles/tokens';

/**
 * Keeps the bottom edge of one direct child of a ScrollView in view while either is resized.
 * Pass `scrollRef` and `handleViewportLayout` to the ScrollView, `handleTargetLayout` to the child.
 */
export function useScrollToReveal() {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(null);
  const targetBottomRef = useRef(0);

  function revealTarget() {
    if (viewportHeightRef.current === null) return;
    const y = Math.max(0, targetBottomRef.current + SPACING.xxs - viewportHeightRef.current);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function handleViewportLayout({ nativeEvent: { layout } }) {
    viewportHeightRef.current = layout.height;
    revealTarget();
  }

  function handleTargetLayout({ nativeEvent: { layout } }) {
    targetBottomRef.current = layout.y + layout.height;
    revealTarget();
  }

  return { scrollRef, handleViewportLayout, handleTargetLayout };
}
