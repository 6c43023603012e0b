import { requestApi } from './apiClient.mjs';
import { signInWithoutBrowser } from './browserlessSignIn.mjs';

const BATCH_SIZE = 50;

/** Uploads collection inputs as `agent`, so that the server's own rules award the points. */
export async function uploadCollections(stack, agent, collections) {
  const { token } = await signInWithoutBrowser(stack, agent);

  for (let offset = 0; offset < collections.length; offset += BATCH_SIZE) {
    const { results } = await requestApi(stack, 'POST', '/collections/batch', {
      token,
      body: { collections: collections.slice(offset, offset + BATCH_SIZE) },
    });
    const rejection = results.find((result) => result.error);
    if (rejection) throw new Error(`Collection ${rejection.id}: ${rejection.error.message}`);
  }

  await requestApi(stack, 'DELETE', '/auth/session', { token });
}
