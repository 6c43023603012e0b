/** Returns the translation key that says what an incomplete evaluated line lacks. */
export function getIncompleteLineKey({ weightErrorCode }) {
  if (weightErrorCode === null) return 'entry.missingGrade';
  return weightErrorCode === 'empty' ? 'entry.missingWeight' : 'entry.wrongWeight';
}

/** Returns the translation key that says why a draft with an `errorCode` cannot be recorded. */
export function getDraftErrorKey({ errorCode, lines }) {
  if (errorCode === 'no_lines') return 'entry.noLines';
  if (errorCode === 'total_too_heavy') return 'entry.totalTooHeavy';
  return getIncompleteLineKey(lines.find((line) => !line.isComplete));
}
