import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { withTimeout } from '../concurrency';

/** Android can report `dismiss` just before it delivers the redirect of a completed session. */
const LATE_REDIRECT_TIMEOUT_MS = 1500;

export function createBrowser() {
  const returnUrl = Linking.createURL('return');

  /** Resolves with the URL that the page redirected to, or null if the user closed the page. */
  async function openAuthSession(url) {
    let subscription;
    const redirectUrl = new Promise((resolve) => {
      subscription = Linking.addEventListener('url', (link) => {
        if (link.url.startsWith(returnUrl)) resolve(link.url);
      });
    });
    try {
      // An ephemeral session leaves no login cookie behind for the next user of a shared iPhone.
      const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, {
        preferEphemeralSession: true,
      });
      if (result.type === 'success') return result.url;
      if (result.type !== 'dismiss') return null;
      return await withTimeout(redirectUrl, LATE_REDIRECT_TIMEOUT_MS);
    } finally {
      subscription.remove();
    }
  }

  return { returnUrl, openAuthSession, openPage: (url) => WebBrowser.openBrowserAsync(url) };
}
