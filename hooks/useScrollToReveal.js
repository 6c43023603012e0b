import { useRef } from 'react';

import { SPACING } from '../styles/tokens';

/**
 * Scrolls one direct child of a ScrollView to the top whenever either is resized, or further if
 * that is needed to show the child's bottom edge.
 * Pass `scrollRef` and `handleViewportLayout` to the ScrollView, `handleTargetLayout` to the child.
 */
export function useScrollToReveal() {
  const scrollRef = useRef(null);
  const viewportRef = useRef(null);
  const targetRef = useRef(null);

  function revealTarget() {
    const [viewport, target] = [viewportRef.current, targetRef.current];
    if (!viewport || !target) return;
    const bottomAlignedY = target.y + target.height + SPACING.xxs - viewport.height;
    const y = Math.max(0, target.y - SPACING.md, bottomAlignedY);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function handleViewportLayout({ nativeEvent }) {
    viewportRef.current = nativeEvent.layout;
    revealTarget();
  }

  function handleTargetLayout({ nativeEvent }) {
    targetRef.current = nativeEvent.layout;
    revealTarget();
  }

  return { scrollRef, handleViewportLayout, handleTargetLayout };
}
