import { renderHook } from '@testing-library/react-native';

import { useScrollToReveal } from './useScrollToReveal';

const TARGET_LAYOUT = { y: 100, height: 300 };

function createLayoutEvent(layout) {
  return { nativeEvent: { layout } };
}

test.each([
  ['scrolls the target to the top of a tall viewport', 500, 84],
  ['keeps the target’s bottom edge in a viewport that the keypad has shortened', 200, 204],
])('%s', (description, viewportHeight, expectedY) => {
  const { scrollRef, handleTargetLayout, handleViewportLayout } =
    renderHook(useScrollToReveal).result.current;
  scrollRef.current = { scrollTo: jest.fn() };

  handleTargetLayout(createLayoutEvent(TARGET_LAYOUT));
  handleViewportLayout(createLayoutEvent({ height: viewportHeight }));

  expect(scrollRef.current.scrollTo.mock.calls).toEqual([[{ y: expectedY, animated: false }]]);
});
