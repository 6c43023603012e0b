import { once } from 'node:events';

/** Serves an Express app. Rejects if `port` is taken; port 0 selects a free one. */
export async function startHttpServer(app, { host, port }) {
  const server = app.listen(port, host);
  await once(server, 'listening');

  return {
    port: server.address().port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
