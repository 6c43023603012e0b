import './failOnWarnings';

import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { App } from '../../app/App';
import { createServices } from '../../services/createServices';
import { DatePicker } from '../../services/device/DatePicker';
import { advanceTime, startTestApp } from '../testing/testApp';
import { resetCamera } from './fakeCamera';
import { resetSystem } from './fakeSystem';

/** Runs `action`, then every promise callback, due timer and render that follows from it. */
export async function runAndFlush(action) {
  await act(async () => {
    await action();
    await advanceTime();
  });
  // Effects of the render above start further asynchronous work.
  await act(() => advanceTime());
}

export function flushUpdates() {
  return runAndFlush(() => {});
}

export function waitForDuration(durationMs) {
  return runAndFlush(() => advanceTime(durationMs));
}

export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

/**
 * Renders the real App, stores and SQL on a fake device and the in-memory API, under fake timers.
 *
 * @param {object} [options] Also takes the options of `startTestApp`.
 * @param {boolean} [options.isSignedIn]
 * @param {object[]} [options.collections] The agent's history on the server. Each item has fields
 *   for `addCollection` and gets a new recycler.
 * @param {object} [options.system] Fields for `resetSystem`.
 * @param {object} [options.camera] Fields for `resetCamera`.
 * @param {(testApp: object) => Promise<void>} [options.prepare] An earlier run of the app, without
 *   screens. It gets the result of `startTestApp` and may seed the server or the phone.
 */
export async function renderApp({
  isSignedIn = true,
  collections = [],
  system,
  camera,
  prepare,
  ...options
} = {}) {
  jest.clearAllMocks();
  resetSystem(system);
  resetCamera(camera);

  const testApp = await startTestApp(options);
  const { server, controls, database, agent, recycler } = testApp;
  for (const fields of collections) {
    server.addCollection({ agentId: agent.id, recyclerId: server.addRecycler().id, ...fields });
  }
  if (isSignedIn) await testApp.signIn();
  await prepare?.(testApp);
  await testApp.stores.stop();

  const device = { ...testApp.device, DatePicker };
  const { httpAdapter, createSocket } = server;
  let services;
  let view;

  async function mountApp() {
    view = render(<App services={services} />);
    await flushUpdates();
  }

  function launchApp() {
    services = createServices({ apiUrl: 'https://api.test', device, httpAdapter, createSocket });
    return mountApp();
  }

  await launchApp();

  return {
    server,
    device,
    controls,
    database,
    agent,
    recycler,
    getQueueRows: testApp.getQueueRows,
    setOnline: (isOnline) => runAndFlush(() => testApp.setOnline(isOnline)),
    updateAgent: (changes) => runAndFlush(() => server.updateAgent(agent.id, changes)),

    setForeground: (isForeground) => runAndFlush(() => controls.setForeground(isForeground)),

    /** Starts a new process on the same phone. */
    async restart() {
      await runAndFlush(() => view.unmount());
      await launchApp();
    },

    /** Mounts the App again in the same process, as Android does when it recreates the activity. */
    remount() {
      view.unmount();
      return mountApp();
    },
  };
}
