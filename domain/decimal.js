/** Converts a number with at most two decimals to an integer, on which arithmetic is exact. */
export function toHundredths(value) {
  return Math.round(value * 100);
}

/** Adds numbers with at most two decimals without floating-point error: 0.1 + 0.2 is 0.3. */
export function sumDecimals(values) {
  return values.reduce((sum, value) => sum + toHundredths(value), 0) / 100;
}
