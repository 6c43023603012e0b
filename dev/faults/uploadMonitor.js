import { EventEmitter, once } from 'node:events';

import { getAdapter } from 'axios';

const sendHttpRequest = getAdapter('http');

/** Observes the phones' uploads, so that a fault can start while they are in flight. */
export function createUploadMonitor() {
  const emitter = new EventEmitter();
  const unansweredIds = new Set();
  let failedRequestCount = 0;

  async function sendUpload(config) {
    const body = JSON.parse(config.data);
    const ids = (body.collections ?? [body]).map(({ id }) => id);
    let isSuccess = false;
    try {
      const response = await sendHttpRequest(config);
      isSuccess = response.status < 300;
      return response;
    } finally {
      if (!isSuccess) failedRequestCount += 1;
      for (const id of ids) {
        if (isSuccess) unansweredIds.delete(id);
        else unansweredIds.add(id);
      }
      emitter.emit('settled');
    }
  }

  return {
    httpAdapter(config) {
      const isUpload = config.method === 'post' && config.url.startsWith('/collections');
      return isUpload ? sendUpload(config) : sendHttpRequest(config);
    },

    async waitForSettledUploads(uploadCount) {
      for (let index = 0; index < uploadCount; index += 1) await once(emitter, 'settled');
    },

    getFailedRequestCount: () => failedRequestCount,

    /** Returns the IDs of the collections whose latest upload failed. */
    getUnansweredIds: () => [...unansweredIds],
  };
}
