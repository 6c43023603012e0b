import { screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { CAMERA_TEST_ID } from './fakeCamera';

const CAMERA_IMAGE_COLORS = ['black', 'white'];

const getStyle = (node) => StyleSheet.flatten(node.props.style) ?? {};
const isHost = (node) => typeof node.type === 'string';

function getText(node) {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : node.children.map(getText).join('');
}

/** Returns the layers that `node` paints under its children, as `getLowestContrast` takes them. */
function getLayers(node) {
  if (node.type === LinearGradient) return [node.props.colors];
  if (!isHost(node)) return [];
  const { backgroundColor } = getStyle(node);
  return backgroundColor ? [[backgroundColor]] : [];
}

/** Returns the layers that an absolutely positioned `node` paints under its later siblings. */
function getUnderlayLayers(node) {
  if (!isHost(node)) {
    return node.children.filter((child) => typeof child !== 'string').flatMap(getUnderlayLayers);
  }
  if (node.props.testID === CAMERA_TEST_ID) return [CAMERA_IMAGE_COLORS];
  const { position, backgroundColor } = getStyle(node);
  const isUnderlay = position === 'absolute' && backgroundColor && node.children.length === 0;
  return isUnderlay ? [['transparent', backgroundColor]] : [];
}

function collectTexts(node, outerLayers) {
  if (typeof node === 'string') return [];
  let layers = [...outerLayers, ...getLayers(node)];
  if (node.type === 'Text' || node.type === 'TextInput') {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = node.props;
    const maxFontScale = allowFontScaling ? maxFontSizeMultiplier : 1;
    return [
      { text: node.children.map(getText).join(''), style: getStyle(node), layers, maxFontScale },
    ];
  }
  return node.children.flatMap((child) => {
    const texts = collectTexts(child, layers);
    if (typeof child !== 'string') layers = [...layers, ...getUnderlayLayers(child)];
    return texts;
  });
}

function describeControl(node) {
  const { role, accessibilityRole, accessibilityLabel, accessibilityState } = node.props;
  return {
    role: node.type === 'TextInput' ? 'textbox' : (role ?? accessibilityRole),
    name: accessibilityLabel ?? node.props['aria-label'] ?? getText(node),
    isChecked: accessibilityState?.checked,
  };
}

function isControl(node) {
  // Pressable gives its host view an `onClick` handler.
  const isPressable = Boolean(node.props.onClick) && node.props.accessible;
  return isHost(node) && (isPressable || node.type === 'TextInput');
}

/** Returns plain data about the rendered texts and controls, which stays valid after unmounting. */
export function captureScreen() {
  return {
    texts: collectTexts(screen.UNSAFE_root, []),
    controls: screen.UNSAFE_root.findAll(isControl).map(describeControl),
  };
}
