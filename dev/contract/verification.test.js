import { describeBackends } from './support/backends';
import { expectApiError, RETURN_URL, signIn } from './support/clients';
import { ANY_TIME } from './support/inputs';

describeBackends((backend) => {
  let api;
  let agent;

  beforeEach(async () => {
    ({ api, agent } = await signIn(backend, { kycStatus: 'not_started' }));
  });

  const createSession = () => api.agent.createKycSession(RETURN_URL);

  async function runAttempt(result, declineReason) {
    const { url } = await createSession();
    await backend.completeVerification({ agent, url, result, declineReason });
    return api.agent.getProfile();
  }

  test('a new session makes the agent pending and counts an attempt', async () => {
    expect(await createSession()).toEqual({
      sessionId: expect.any(String),
      url: expect.stringMatching(/^https?:/),
    });
    expect(await api.agent.getProfile()).toMatchObject({
      kycStatus: 'pending',
      kycCanResume: true,
      kycRemainingAttemptCount: 2,
    });
  });

  test('an open session is resumed without counting an attempt', async () => {
    const session = await createSession();

    expect(await createSession()).toEqual(session);
    expect(await api.agent.getProfile()).toMatchObject({ kycRemainingAttemptCount: 2 });
  });

  test.each([
    ['approved', undefined, { kycStatus: 'approved', kycDeclineReason: null }],
    ['declined', 'Blurred photo', { kycStatus: 'declined', kycDeclineReason: 'Blurred photo' }],
    ['in_review', undefined, { kycStatus: 'pending', kycDeclineReason: null }],
  ])('the result %s reaches the profile', async (result, declineReason, expectedFields) => {
    expect(await runAttempt(result, declineReason)).toMatchObject({
      ...expectedFields,
      kycCanResume: false,
    });
  });

  test.each([
    ['approved', 'kyc_already_approved'],
    ['in_review', 'kyc_in_review'],
  ])('a session after the result %s gives %s', async (result, code) => {
    await runAttempt(result);

    await expectApiError(createSession(), 409, code);
  });

  test('a fourth attempt within 24 hours gives 429 and the retry time', async () => {
    await runAttempt('declined');
    await runAttempt('declined');
    const profile = await runAttempt('declined');

    expect(profile).toMatchObject({ kycRemainingAttemptCount: 0, kycRetryAt: ANY_TIME });
    await expectApiError(createSession(), 429, 'kyc_attempts_exceeded');
    expect(Math.round(api.lastResponse.headers.get('retry-after') / 3600)).toBe(24);
  });

  test('a suspended agent cannot start a session', async () => {
    await backend.setAgentStatus(agent, 'suspended');

    await expectApiError(createSession(), 403, 'agent_suspended');
  });

  test('a return URL outside the allowlist is refused', async () => {
    const request = api.agent.createKycSession('other://return');

    await expectApiError(request, 422, 'return_url_not_allowed');
  });
});
