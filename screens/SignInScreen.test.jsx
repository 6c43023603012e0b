import { screen } from '@testing-library/react-native';

import { getControl, openTab, pressButton, queryCamera } from '../dev/screenTesting/actions';
import { getAnnouncements, renderApp } from '../dev/screenTesting/renderApp';

const renderSignedOutApp = (options) => renderApp({ isSignedIn: false, ...options });

test('an approved agent reaches the camera', async () => {
  const { server, controls, agent } = await renderSignedOutApp();
  controls.setLoginHandler((url) => server.completeLogin(url, agent.id));
  await pressButton('Sign in');

  expect(queryCamera()).toBeOnTheScreen();
});

test('an unverified agent stops at the gate, without tabs', async () => {
  const { server, controls, agent } = await renderSignedOutApp({
    agentFields: { kycStatus: 'not_started' },
  });
  controls.setLoginHandler((url) => server.completeLogin(url, agent.id));
  await pressButton('Sign in');

  expect(getControl('Verify identity')).toBeOnTheScreen();
  expect(screen.queryByLabelText('History', { includeHiddenElements: true })).toBeNull();
});

test('Sign in is busy while the login page is open', async () => {
  const { controls } = await renderSignedOutApp();
  controls.setLoginHandler(() => new Promise(() => {}));
  await pressButton('Sign in');

  expect(getControl('Sign in')).toBeBusy();
});

test('closing the login page is not an error', async () => {
  await renderSignedOutApp();
  await pressButton('Sign in');

  expect(getControl('Sign in')).toBeEnabled();
  expect(getAnnouncements()).toEqual([]);
});

test('a refused login names its cause and offers Retry', async () => {
  const { server, controls } = await renderSignedOutApp();
  controls.setLoginHandler((url) => server.failLogin(url, 'not_eligible'));
  await pressButton('Sign in');

  expect(screen.getByText(/not registered as an agent/)).toBeOnTheScreen();
  expect(getControl('Retry')).toBeEnabled();
});

test('a network failure is announced', async () => {
  const { setOnline } = await renderSignedOutApp();
  await setOnline(false);
  await pressButton('Sign in');

  expect(getAnnouncements()).toEqual([expect.stringMatching(/server can’t be reached/)]);
});

test('an expired token returns to Sign in with an explanation', async () => {
  const { server } = await renderApp();
  await openTab('Profile');
  server.expireTokens();
  await pressButton('Sync now');

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(getControl('Sign in')).toBeEnabled();
});

test('an unreadable secure store shows Sign in and keeps the queue', async () => {
  const { controls, restart, getQueueRows } = await renderApp({
    prepare: (testApp) => testApp.queueCollections(2),
  });
  controls.setSecureStoreError(new Error('Could not decrypt the value'));
  await restart();

  expect(getControl('Sign in')).toBeOnTheScreen();
  expect(getQueueRows()).toHaveLength(2);
});

test('Privacy opens the privacy page', async () => {
  const { controls } = await renderSignedOutApp();
  await pressButton('Privacy');

  expect(controls.calls.openedPages).toEqual(['https://api.test/privacy?language=en']);
});
