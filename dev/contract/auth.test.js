import { differenceInHours } from 'date-fns';

import { describeBackends } from './support/backends';
import { createClient, expectApiError, obtainLoginCode, signIn } from './support/clients';
import { ANY_TIME } from './support/inputs';

describeBackends((backend) => {
  const { auth } = createClient(backend);

  test('a login code is exchanged for a token and the agent', async () => {
    const loginCode = await obtainLoginCode(backend, { fullName: 'Omar Said', area: 'Giza' });

    expect(await auth.createSession(loginCode)).toEqual({
      token: expect.any(String),
      refreshAfter: ANY_TIME,
      agent: {
        id: expect.any(String),
        fullName: 'Omar Said',
        phone: expect.any(String),
        area: 'Giza',
        status: 'active',
        kycStatus: 'approved',
        kycDeclineReason: null,
        createdAt: ANY_TIME,
        kycCanResume: false,
        kycRemainingAttemptCount: 3,
        kycRetryAt: null,
        deletionDueAt: null,
      },
    });
  });

  test('a login code works once', async () => {
    const loginCode = await obtainLoginCode(backend);
    await auth.createSession(loginCode);

    await expectApiError(auth.createSession(loginCode), 400, 'invalid_login_code');
  });

  test('a login code is refused with the verifier of another login', async () => {
    const { code } = await obtainLoginCode(backend);
    const { codeVerifier } = await obtainLoginCode(backend);

    await expectApiError(auth.createSession({ code, codeVerifier }), 400, 'invalid_login_code');
  });

  test('a return URL outside the allowlist is refused', async () => {
    await expectApiError(auth.startLogin('other://return'), 422, 'return_url_not_allowed');
  });

  test.each([null, 'malformed'])('the token %p is refused', async (token) => {
    await expectApiError(createClient(backend, token).agent.getProfile(), 401, 'unauthorized');
  });

  test('a refresh leaves both the old and the new token valid', async () => {
    const { api, agent } = await signIn(backend);

    const { token } = await api.auth.refreshToken();

    expect(await api.agent.getProfile()).toEqual(agent);
    expect(await createClient(backend, token).agent.getProfile()).toEqual(agent);
  });

  test('a token is due for refresh after 15 days', async () => {
    const { api } = await signIn(backend);

    const { refreshAfter } = await api.auth.refreshToken();

    expect(differenceInHours(refreshAfter, Date.now(), { roundingMethod: 'round' })).toBe(15 * 24);
  });

  test('sign-out revokes every token of the session', async () => {
    const { api } = await signIn(backend);
    const { token } = await api.auth.refreshToken();

    await api.auth.deleteSession();

    await expectApiError(api.agent.getProfile(), 401, 'unauthorized');
    await expectApiError(createClient(backend, token).agent.getProfile(), 401, 'unauthorized');
  });

  test('the Date header carries the server time', async () => {
    const { api } = await signIn(backend);

    await api.agent.getProfile();

    const serverTime = Date.parse(api.lastResponse.headers.get('date'));
    expect(Math.abs(serverTime - Date.now())).toBeLessThan(60_000);
  });
});
