import { withTimeout } from './concurrency';

export const LOCATION_TIMEOUT_MS = 5000;

/**
 * Takes one position fix. The timeout starts once the permission prompt has been answered.
 *
 * @returns {Promise<{ status: 'found' | 'denied' | 'unavailable', position: object | null }>}
 */
export async function takeLocationFix(location) {
  try {
    if (!(await location.requestPermission())) return { status: 'denied', position: null };
    const position = await withTimeout(location.getPosition(), LOCATION_TIMEOUT_MS);
    return { status: position ? 'found' : 'unavailable', position };
  } catch {
    // Location services are switched off, or the provider failed.
    return { status: 'unavailable', position: null };
  }
}
