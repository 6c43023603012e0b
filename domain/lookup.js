/** Whether a lookup has shown that the recycler cannot receive a collection. */
export function isRefused(lookupStatus) {
  return lookupStatus === 'blocked' || lookupStatus === 'not_found';
}
