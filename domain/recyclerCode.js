const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const SCANNED_CODE = /^rc1:([A-Z2-7]{12}):([A-Z2-7]{2})$/;
// 1 is not in the alphabet, so the optional prefix cannot be the start of an ID.
const TYPED_CODE = /^(?:RC1)?([A-Z2-7]{12})([A-Z2-7]{2})$/;
// Includes the dashes that iOS smart punctuation substitutes for hyphens.
const TYPED_SEPARATORS = /[\s:\-\u2010-\u2015]/g;

/** The sum of the ID's values, then the sum weighted by position from 1, each mod 32. */
function calculateCheckCharacters(recyclerId) {
  const values = Array.from(recyclerId, (character) => BASE32_ALPHABET.indexOf(character));
  const plainSum = values.reduce((sum, value) => sum + value, 0);
  const weightedSum = values.reduce((sum, value, index) => sum + (index + 1) * value, 0);
  return BASE32_ALPHABET[plainSum % 32] + BASE32_ALPHABET[weightedSum % 32];
}

function extractRecyclerId(text, pattern) {
  const match = pattern.exec(text);
  if (!match) return null;
  const [, recyclerId, checkCharacters] = match;
  return checkCharacters === calculateCheckCharacters(recyclerId) ? recyclerId : null;
}

/** Returns the QR payload of a recycler, such as `rc1:ABCDEFGHIJKL:C4`. */
export function formatRecyclerCode(recyclerId) {
  return `rc1:${recyclerId}:${calculateCheckCharacters(recyclerId)}`;
}

/** Returns the recycler ID of an exact QR payload, or null. */
export function parseScannedCode(text) {
  return extractRecyclerId(text.trim(), SCANNED_CODE);
}

/** Returns the recycler ID, or null. Case, the prefix, colons, spaces and hyphens are optional. */
export function parseTypedCode(text) {
  return extractRecyclerId(text.replace(TYPED_SEPARATORS, '').toUpperCase(), TYPED_CODE);
}
