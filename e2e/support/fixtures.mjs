import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { createFakeCamera } from '../../dev/codes/fakeCamera.mjs';
import { createAgent, createRecycler } from '../../dev/stack/records.mjs';
import { startTemporaryStack } from '../../dev/stack/temporaryStack.mjs';
import { serveWebBuild } from '../../dev/webBuild/webBuild.mjs';
import { AppDriver } from './AppDriver.mjs';

export { expect };

// Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
/* eslint-disable no-empty-pattern */

const WORKER_SCOPE = { scope: 'worker', timeout: 120_000 };

export const test = base.extend({
  appOrigin: [
    async ({}, provide) => {
      const { origin, close } = await serveWebBuild(process.env.WEB_BUILD_DIRECTORY);
      await provide(origin);
      await close();
    },
    WORKER_SCOPE,
  ],

  /** The real API, its database and the stand-in providers. Tests create their own rows in it. */
  stack: [
    async ({ appOrigin }, provide) => {
      const stack = await startTemporaryStack({ appOrigins: [appOrigin] });
      await provide(stack);
      await stack.close();
    },
    WORKER_SCOPE,
  ],

  camera: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(os.tmpdir(), 'weighpoint-camera-'));
      await provide(await createFakeCamera(path.join(directory, 'camera.y4m')));
      await rm(directory, { recursive: true });
    },
    WORKER_SCOPE,
  ],

  launchOptions: [
    ({ launchOptions, camera }, provide) =>
      provide({ ...launchOptions, args: [...launchOptions.args, ...camera.chromiumArguments] }),
    WORKER_SCOPE,
  ],

  /** An approved, active agent with no collections. */
  agent: async ({ stack }, provide) => provide(await createAgent(stack)),

  /** An active recycler with a balance of 100 points. */
  recycler: async ({ stack }, provide) =>
    provide(await createRecycler(stack, { pointsBalance: 100 })),

  /** Returns a driver for the app in a page. An uncaught error in that page fails the test. */
  createApp: async ({ appOrigin, stack, camera }, provide) => {
    const pageErrors = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.addInitScript((apiUrl) => {
        globalThis.weighpointApiUrl = apiUrl;
      }, stack.apiUrl);
      return new AppDriver({ page, camera, appOrigin, apiUrl: stack.apiUrl });
    });
    await camera.hideCode();
    expect(pageErrors).toEqual([]);
  },

  app: async ({ createApp, page }, provide) => provide(await createApp(page)),
});
