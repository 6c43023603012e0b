import { advanceTime, MINUTE_MS, SECOND_MS, startSignedInApp } from '../dev/testing/testApp';

let app;
afterEach(() => app.stores.stop());

const getAgent = () => app.getState('session').agent;
const getVerification = () => app.getState('verification');
const getProfileRequestCount = () => app.server.getRequests('GET /me').length;

async function startWithKycStatus(kycStatus) {
  app = await startSignedInApp({ agentFields: { kycStatus } });
  app.server.setSocketsBlocked(true);
}

describe('starting verification', () => {
  beforeEach(() => startWithKycStatus('not_started'));

  function finishVerification(result, reason) {
    app.controls.setLoginHandler(() =>
      app.server.completeVerification(app.agent.id, result, reason),
    );
    return app.stores.verification.startVerification();
  }

  test('shows the decision on return', async () => {
    await finishVerification('declined', 'The photo is blurred');

    expect(getAgent()).toMatchObject({
      kycStatus: 'declined',
      kycDeclineReason: 'The photo is blurred',
    });
  });

  test('polls on return while the decision is pending', async () => {
    await finishVerification('in_review');

    expect(getVerification()).toMatchObject({ isStarting: false, isPolling: true });
  });

  test('reports a fourth attempt within 24 hours', async () => {
    for (let attempt = 1; attempt <= 4; attempt += 1) await finishVerification('declined');

    expect(getVerification().errorCode).toBe('kyc_attempts_exceeded');
  });

  test('reports a provider that is down', async () => {
    const code = 'kyc_provider_unavailable';
    app.server.injectFault({ type: 'refusal', route: 'POST /kyc/session', status: 502, code });

    await app.stores.verification.startVerification();

    expect(getVerification()).toMatchObject({ isStarting: false, errorCode: code });
  });

  test('reports a browser that cannot open', async () => {
    app.controls.setLoginHandler(() => Promise.reject(new Error('No matching activity')));

    await app.stores.verification.startVerification();

    expect(getVerification().errorCode).toBe('browser_unavailable');
  });
});

describe('while pending, with the socket blocked', () => {
  beforeEach(() => startWithKycStatus('pending'));

  test('an approval shows within 10 s, including the response time', async () => {
    app.server.setDelay(300);

    app.server.completeVerification(app.agent.id, 'approved');
    await advanceTime(10 * SECOND_MS);

    expect(getAgent().kycStatus).toBe('approved');
  });

  test('a decision ends the polling', async () => {
    app.server.completeVerification(app.agent.id, 'declined');
    await advanceTime(10 * SECOND_MS);

    expect(getVerification().isPolling).toBe(false);
  });

  test('polling ends after 12 requests in 2 minutes', async () => {
    const previousCount = getProfileRequestCount();

    await advanceTime(10 * MINUTE_MS);

    expect(getProfileRequestCount() - previousCount).toBe(12);
    expect(getVerification().isPolling).toBe(false);
  });

  test.each([
    ['Check again', () => app.stores.verification.checkStatus()],
    ['a restart', () => app.restart()],
    ['the return to the foreground', () => [false, true].forEach(app.controls.setForeground)],
  ])('%s restarts the polling', async (_, runAction) => {
    await advanceTime(2 * MINUTE_MS);

    await runAction();

    expect(getVerification().isPolling).toBe(true);
  });

  test('Check again reports a missing connection', async () => {
    await app.setOnline(false);

    await app.stores.verification.checkStatus();

    expect(getVerification()).toMatchObject({ isChecking: false, errorCode: 'network' });
  });
});
