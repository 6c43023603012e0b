import { randomUUID } from 'node:crypto';

import { addSeconds, startOfSecond } from 'date-fns';

/** Worth 19 points at the default rates. */
export const PLASTIC_LINE = { wasteType: 'plastic', weightKg: 2.5, grade: 'B' };

export const UNKNOWN_RECYCLER_ID = 'ZZZZZZZZZZZZ';

export const ANY_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/);

/** Returns the ISO time `seconds` after `baseTime`. */
export function offsetTime(seconds, baseTime = startOfSecond(new Date())) {
  return addSeconds(baseTime, seconds).toISOString();
}

export function buildInput(recycler, fields = {}) {
  return {
    id: randomUUID(),
    recyclerId: recycler.id,
    capturedAt: offsetTime(0),
    lines: [PLASTIC_LINE],
    ...fields,
  };
}
