export const WASTE_TYPES = ['plastic', 'paper', 'metal', 'glass'];
export const GRADES = ['A', 'B', 'C'];

export const MAX_LINE_COUNT = 8;
export const MIN_LINE_WEIGHT_KG = 0.01;
export const MAX_LINE_WEIGHT_KG = 500;
export const MAX_TOTAL_WEIGHT_KG = 1000;
/** A line above this weight is valid, but flagged for review before it is confirmed. */
export const REVIEW_WEIGHT_KG = 50;

export const DUPLICATE_WINDOW_MS = 2 * 60 * 1000;
export const VOID_WINDOW_MS = 15 * 60 * 1000;
export const MAX_VOID_REASON_LENGTH = 200;
