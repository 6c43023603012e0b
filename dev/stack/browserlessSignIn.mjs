import { requestApi } from './apiClient.mjs';

/** Returns a function that sends a request, keeps its cookies and returns its redirect target. */
function createRedirectClient() {
  const cookieByName = new Map();

  return async function getRedirectUrl(url, options) {
    const response = await fetch(url, {
      ...options,
      redirect: 'manual',
      headers: { Cookie: [...cookieByName.values()].join('; ') },
    });
    const text = await response.text();
    const location = response.headers.get('Location');
    if (!location) throw new Error(`${url} returned ${response.status}, not a redirect: ${text}`);

    for (const header of response.headers.getSetCookie()) {
      const [cookie] = header.split(';');
      cookieByName.set(cookie.split('=')[0], cookie);
    }
    return new URL(location, url).href;
  };
}

/** Submits the development login page as a browser would, and returns the app's return URL. */
export async function completeHostedLogin(authorizationUrl, { login, fullName = login }) {
  const getRedirectUrl = createRedirectClient();
  const loginPageUrl = await getRedirectUrl(authorizationUrl);
  const resumeUrl = await getRedirectUrl(loginPageUrl, {
    method: 'POST',
    body: new URLSearchParams({ login, fullName }),
  });
  const callbackUrl = await getRedirectUrl(resumeUrl);
  return getRedirectUrl(callbackUrl);
}

/** Signs in through the real OpenID Connect flow and returns `{ token, refreshAfter, agent }`. */
export async function signInWithoutBrowser(stack, account) {
  const { authorizationUrl, codeVerifier } = await requestApi(stack, 'POST', '/auth/start', {
    body: { returnUrl: stack.returnUrl },
  });
  const returnUrl = await completeHostedLogin(authorizationUrl, account);
  const code = new URL(returnUrl).searchParams.get('code');
  if (!code) throw new Error(`Sign-in as ${account.login} returned no code: ${returnUrl}`);
  return requestApi(stack, 'POST', '/auth/session', { body: { code, codeVerifier } });
}
