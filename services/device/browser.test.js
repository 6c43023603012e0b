import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { createBrowser } from './browser';

jest.mock('expo-linking', () => ({
  createURL: (path) => `weighpoint://${path}`,
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REDIRECT_URL = 'weighpoint://return?code=abc';

beforeEach(() => jest.useFakeTimers());

/** Resolves with the session's URL, given the browser's result and a link that arrives after it. */
async function runAuthSession(browserResult, lateLinkUrl) {
  WebBrowser.openAuthSessionAsync.mockResolvedValue(browserResult);
  const session = createBrowser().openAuthSession('https://login.test');
  await jest.advanceTimersByTimeAsync(300);
  const [, linkListener] = Linking.addEventListener.mock.lastCall;
  if (lateLinkUrl) linkListener({ url: lateLinkUrl });
  await jest.runAllTimersAsync();
  return session;
}

test('a completed session gives the redirect URL', async () => {
  expect(await runAuthSession({ type: 'success', url: REDIRECT_URL })).toBe(REDIRECT_URL);
});

test('a redirect that arrives after `dismiss` completes the session', async () => {
  expect(await runAuthSession({ type: 'dismiss' }, REDIRECT_URL)).toBe(REDIRECT_URL);
});

test('an unrelated link after `dismiss` is ignored', async () => {
  expect(await runAuthSession({ type: 'dismiss' }, 'weighpoint://other')).toBeNull();
});

test.each(['dismiss', 'cancel'])('`%s` without a redirect gives null', async (type) => {
  expect(await runAuthSession({ type })).toBeNull();
});
