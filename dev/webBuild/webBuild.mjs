import path from 'node:path';

import express from 'express';

import { startHttpServer } from '../http/server.mjs';
import { runExpo } from '../stack/expo.mjs';
import { LOOPBACK_HOST } from '../stack/stack.mjs';

/** Exports the dev entry for the browser, minified, and returns the output directory. */
export async function exportWebBuild() {
  // Expo writes only inside its project. The process ID keeps concurrent runs apart.
  const outputDirectory = path.resolve(import.meta.dirname, `../dist/web-${process.pid}`);
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  return outputDirectory;
}

export async function serveWebBuild(buildDirectory) {
  const app = express();
  app.use(express.static(buildDirectory));
  app.get('/return', (request, response) => {
    response.sendFile('index.html', { root: buildDirectory });
  });
  const { port, close } = await startHttpServer(app, { host: LOOPBACK_HOST, port: 0 });
  return { origin: `http://${LOOPBACK_HOST}:${port}`, close };
}
