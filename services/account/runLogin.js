/**
 * Runs the hosted login and exchanges its code for a token. Rejects with an ApiError.
 *
 * @returns {Promise<{ session?: object, errorCode?: string }>} `{}` if the agent closed the login.
 */
export async function runLogin({ api, browser }) {
  const { authorizationUrl, codeVerifier } = await api.auth.startLogin(browser.returnUrl);

  let returnedUrl;
  try {
    returnedUrl = await browser.openAuthSession(authorizationUrl);
  } catch {
    return { errorCode: 'sign_in_failed' };
  }
  if (returnedUrl === null) return {};

  const { searchParams } = new URL(returnedUrl);
  const code = searchParams.get('code');
  if (!code) return { errorCode: searchParams.get('error') ?? 'sign_in_failed' };

  const { token, refreshAfter, agent } = await api.auth.createSession({ code, codeVerifier });
  return { session: { credentials: { agentId: agent.id, token, refreshAfter }, agent } };
}
