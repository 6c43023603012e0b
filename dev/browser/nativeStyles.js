import { StyleSheet } from 'react-native';

const LOGICAL_ALIGNMENTS = { left: 'start', right: 'end' };

/** React Native mirrors `textAlign: 'left'` and `'right'` in a right-to-left layout; CSS does not. */
function mirrorTextAlignment() {
  // react-native-web writes one CSS rule per style value, which every later style then reuses.
  StyleSheet.create({ left: { textAlign: 'left' }, right: { textAlign: 'right' } });

  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    const logicalAlignment = LOGICAL_ALIGNMENTS[style?.textAlign];
    if (logicalAlignment) style.textAlign = logicalAlignment;
  }
}

/** A phone draws no focus ring inside a text field. */
function hideTextFieldOutline() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('input:not([type=date]) { outline: none }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Corrects the styles that a browser renders differently from a phone. */
export function applyNativeStyles() {
  mirrorTextAlignment();
  hideTextFieldOutline();
}
