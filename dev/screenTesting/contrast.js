import { processColor } from 'react-native';

const WHITE = { channels: [255, 255, 255], alpha: 1 };

function parseColor(color) {
  const argb = processColor(color);
  return {
    channels: [16, 8, 0].map((shift) => (argb >> shift) & 0xff),
    alpha: (argb >>> 24) / 255,
  };
}

function blendColors(backdrop, { channels, alpha }) {
  return {
    channels: channels.map(
      (value, index) => value * alpha + backdrop.channels[index] * (1 - alpha),
    ),
    alpha: 1,
  };
}

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getLuminance({ channels }) {
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/**
 * Returns the lowest WCAG contrast ratio of `textColor` on `layers`, which are listed from the
 * bottom up. A layer is an array of the colors that it can have, such as a gradient's stops.
 */
export function getLowestContrast(textColor, layers) {
  const backdrops = layers.reduce(
    (colors, layer) =>
      colors.flatMap((backdrop) => layer.map((color) => blendColors(backdrop, parseColor(color)))),
    [WHITE],
  );
  const ratios = backdrops.map((backdrop) => {
    const luminances = [backdrop, blendColors(backdrop, parseColor(textColor))].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}
