import { DEFAULT_RATES } from '../../domain/rates';

/** Creates the server's tables. Times are epoch milliseconds, except in rates and deletionRequests. */
export function createState({ getCurrentTime, isIdempotent }) {
  let lastSerialNumber = 0;
  return {
    getCurrentTime,
    isIdempotent,
    generateSerialNumber: () => ++lastSerialNumber,
    agents: new Map(),
    recyclers: new Map(),
    collections: new Map(),
    logins: new Map(),
    tokens: new Map(),
    deletionRequests: new Map(),
    ledger: [],
    rates: [...DEFAULT_RATES],
  };
}

export function generateUuid(state) {
  return `00000000-0000-4000-8000-${String(state.generateSerialNumber()).padStart(12, '0')}`;
}

export function formatTime(time) {
  return time === null ? null : new Date(time).toISOString();
}
