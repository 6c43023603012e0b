import { MAX_LINE_WEIGHT_KG, MIN_LINE_WEIGHT_KG } from './limits';

const DECIMAL_SEPARATOR = /[.,٫]/;

/** The code point of zero in each script that phone keypads produce; 1 to 9 follow it. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian and Urdu
  0x07c0, // N'Ko
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
  0xff10, // Fullwidth
];

function toAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Parses the weight of one line, in kilograms. The result does not depend on the locale.
 *
 * @returns {{ weightKg: number } | { errorCode: 'empty' | 'not_a_number' | 'multiple_separators'
 *   | 'too_many_decimals' | 'too_light' | 'too_heavy' }}
 */
export function parseWeight(text) {
  const asciiText = Array.from(text.trim(), toAsciiDigit).join('');
  if (asciiText === '') return { errorCode: 'empty' };

  const parts = asciiText.split(DECIMAL_SEPARATOR);
  if (!/^\d+$/.test(parts.join(''))) return { errorCode: 'not_a_number' };
  if (parts.length > 2) return { errorCode: 'multiple_separators' };

  const [integerPart, fractionPart = ''] = parts;
  if (fractionPart.length > 2) return { errorCode: 'too_many_decimals' };

  const weightKg = Number(`${integerPart}.${fractionPart}`);
  if (weightKg < MIN_LINE_WEIGHT_KG) return { errorCode: 'too_light' };
  if (weightKg > MAX_LINE_WEIGHT_KG) return { errorCode: 'too_heavy' };
  return { weightKg };
}
