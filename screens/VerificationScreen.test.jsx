import { screen } from '@testing-library/react-native';

import {
  fillLine,
  getControl,
  openEntry,
  pressButton,
  queryButton,
  queryCamera,
  queryHeading,
} from '../dev/screenTesting/actions';
import { renderApp, waitForDuration } from '../dev/screenTesting/renderApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS, START_TIME } from '../dev/testing/testApp';

const renderGate = (agentFields) => renderApp({ agentFields });

describe('starting', () => {
  test('an approval on the provider’s page leads to the camera', async () => {
    const { server, controls, agent } = await renderGate({ kycStatus: 'not_started' });
    controls.setLoginHandler(() => server.completeVerification(agent.id, 'approved'));
    await pressButton('Verify identity');

    expect(queryCamera()).toBeOnTheScreen();
  });

  test('closing the provider’s page offers to continue', async () => {
    await renderGate({ kycStatus: 'not_started' });
    await pressButton('Verify identity');

    expect(getControl('Continue verification')).toBeEnabled();
  });

  test('a provider outage is named', async () => {
    const { server } = await renderGate({ kycStatus: 'not_started' });
    server.injectFault({
      type: 'refusal',
      route: 'POST /kyc/session',
      status: 502,
      code: 'kyc_provider_unavailable',
    });
    await pressButton('Verify identity');

    expect(screen.getByText(/verification service is down/)).toBeOnTheScreen();
  });

  test('being offline is named', async () => {
    const { setOnline } = await renderGate({ kycStatus: 'not_started' });
    await setOnline(false);

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });
});

describe('in review', () => {
  test('an approval shows within 10 s with the socket blocked', async () => {
    const { server, updateAgent } = await renderGate({ kycStatus: 'pending' });
    server.setSocketsBlocked(true);
    await updateAgent({ kycStatus: 'approved' });
    expect(queryHeading('We’re reviewing your ID')).toBeOnTheScreen();

    await waitForDuration(10 * SECOND_MS);
    expect(queryCamera()).toBeOnTheScreen();
  });

  test('polling ends after 2 minutes', async () => {
    await renderGate({ kycStatus: 'pending' });
    await waitForDuration(2 * MINUTE_MS);

    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  test('Check again restarts polling', async () => {
    await renderGate({ kycStatus: 'pending' });
    await waitForDuration(2 * MINUTE_MS);
    await pressButton('Check again');

    expect(screen.getByText('Checking for the result…')).toBeOnTheScreen();
  });
});

describe('declined', () => {
  test('shows the provider’s reason and the remaining attempts', async () => {
    const { server, controls, agent } = await renderGate({ kycStatus: 'not_started' });
    controls.setLoginHandler(() => server.completeVerification(agent.id, 'declined', 'Blurred'));
    await pressButton('Verify identity');

    expect(screen.getByText('Blurred')).toBeOnTheScreen();
    expect(screen.getByText(/2 more times/)).toBeOnTheScreen();
  });

  test('after 3 attempts, shows the retry time instead of Verify identity', async () => {
    const kycAttemptTimes = [3, 2, 1].map((hourCount) => START_TIME - hourCount * HOUR_MS);
    await renderGate({ kycStatus: 'declined', kycAttemptTimes });

    expect(screen.getByText('Next try: Tomorrow 09:00')).toBeOnTheScreen();
    expect(queryButton('Verify identity')).toBeNull();
  });
});

describe('suspended', () => {
  test('a suspension replaces an open entry with the gate', async () => {
    const { recycler, updateAgent } = await renderApp();
    await openEntry(recycler);
    await fillLine();
    await updateAgent({ status: 'suspended' });

    expect(queryHeading('Your account is suspended')).toBeOnTheScreen();
  });

  test('the draft is offered again after reinstatement', async () => {
    const { recycler, updateAgent } = await renderApp();
    await openEntry(recycler);
    await fillLine();
    await updateAgent({ status: 'suspended' });
    await updateAgent({ status: 'active' });
    await pressButton('Continue');

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('2.5');
  });

  test('says that queued collections are kept', async () => {
    const { server, agent, setOnline } = await renderApp({
      prepare: (testApp) => testApp.queueCollections(2),
    });
    server.updateAgent(agent.id, { status: 'suspended' });
    await setOnline(true);

    expect(screen.getByText(/2 collections are safe on this phone/)).toBeOnTheScreen();
  });

  test('can request data deletion', async () => {
    const { server } = await renderGate({ status: 'suspended' });
    await pressButton('Request data deletion');
    await pressButton('Request deletion');

    expect(server.getDeletionRequests()).toHaveLength(1);
  });

  test('can sign out', async () => {
    await renderGate({ status: 'suspended' });
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(getControl('Sign in')).toBeOnTheScreen();
  });
});
