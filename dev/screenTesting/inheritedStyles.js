import { Modal, StyleSheet } from 'react-native';

/** Returns the styles of the host views around `element` in its window, innermost first. */
function getAncestorStyles({ parent }) {
  if (!parent || parent.type === Modal) return [];
  if (typeof parent.type !== 'string') return getAncestorStyles(parent);
  const { style, contentContainerStyle } = parent.props;
  return [StyleSheet.flatten([style, contentContainerStyle]), ...getAncestorStyles(parent)];
}

export function getDirection(element) {
  return getAncestorStyles(element).find((style) => style.direction).direction;
}

/** Returns the largest padding or offset that an ancestor of `element` has at `edge`. */
export function getInset(element, edge) {
  const paddingName = edge === 'top' ? 'paddingTop' : 'paddingBottom';
  const insets = getAncestorStyles(element).map((style) => style[paddingName] ?? style[edge] ?? 0);
  return Math.max(...insets);
}
