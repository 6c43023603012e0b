import NodeWebSocket from 'ws';

import { createServices } from '../../services/createServices';
import { createStores } from '../../state/createStores';
import { completeHostedLogin } from '../stack/browserlessSignIn.mjs';
import { createAgent } from '../stack/records.mjs';
import { createFakeDevice } from '../testing/fakeDevice';
import { DEFAULT_LINE } from '../testing/testApp';

const MAX_SYNC_ATTEMPT_COUNT = 20;

// Unlike a phone's WebSocket, this one throws an error that has no listener.
const createSocket = (url) => new NodeWebSocket(url).on('error', () => {});

/** Starts the app's real stores, sync service and SQL, signed in to `stack` as a new agent. */
export async function startPhone(stack, httpAdapter) {
  const agent = await createAgent(stack);
  const device = createFakeDevice();
  const { controls } = device;
  const stores = createStores(
    createServices({ apiUrl: stack.apiUrl, device, httpAdapter, createSocket }),
  );
  controls.setLoginHandler((url) => completeHostedLogin(url, agent));
  await stores.start();
  await stores.session.signIn();

  const confirmedCollections = [];

  return {
    confirmedCollections,
    setOnline: controls.setOnline,
    stop: stores.stop,

    /** Confirms `count` collections, each for the next of `recyclers`, so none is a duplicate. */
    async recordCollections(recyclers, count) {
      const startIndex = confirmedCollections.length;
      for (const recycler of recyclers.slice(startIndex, startIndex + count)) {
        stores.draft.startDraft(recycler.id, [DEFAULT_LINE]);
        const { collection, errorCode } = await stores.draft.confirmDraft();
        if (errorCode) throw new Error(`confirmDraft failed with ${errorCode}`);
        confirmedCollections.push(collection);
      }
    },

    /** Presses Sync now until the queue is empty, instead of waiting for the back-off. */
    async drainQueue() {
      for (let attempt = 0; attempt < MAX_SYNC_ATTEMPT_COUNT; attempt += 1) {
        await stores.sync.syncNow();
        if (stores.sync.state$.peek().queuedCount === 0) return;
      }
      throw new Error(`The queue is not empty after ${MAX_SYNC_ATTEMPT_COUNT} syncs`);
    },

    async getSyncedCount() {
      const { collections } = await stores.history.getExportCollections();
      return collections.filter(({ status }) => status === 'synced').length;
    },
  };
}
