import { screen } from '@testing-library/react-native';

import { getControl, openTab, pressButton, queryHeading } from '../dev/screenTesting/actions';
import { renderApp, runAndFlush } from '../dev/screenTesting/renderApp';
import { version } from '../package.json';

const queueTwoCollections = (testApp) => testApp.queueCollections(2);

async function renderProfile(options) {
  const app = await renderApp(options);
  await openTab('Profile');
  return app;
}

describe('content', () => {
  test('shows the agent, the queue and the version', async () => {
    await renderProfile();

    for (const text of [
      'Amina Hassan',
      '+201005550101',
      'Maadi',
      'Identity verified',
      '0 queued',
      'Last synced 12:00',
      `Weighpoint ${version}`,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a missing name and area have fallbacks', async () => {
    await renderProfile({ agentFields: { fullName: '', phone: '', area: '' } });

    expect(queryHeading('Agent')).toBeOnTheScreen();
    expect(screen.getByText('Not assigned')).toBeOnTheScreen();
  });

  test('Point rates follows a change by the administrator', async () => {
    const { server } = await renderProfile();
    await pressButton('Point rates');
    await runAndFlush(() => server.addRate({ wasteType: 'metal', pointsPerKg: 22 }));

    for (const pointsPerKg of ['22', '16.5', '11']) {
      expect(screen.getByText(pointsPerKg)).toBeOnTheScreen();
    }
  });
});

describe('Sync now', () => {
  test('uploads although the network state is stuck at offline', async () => {
    const { server } = await renderProfile({ prepare: queueTwoCollections });
    server.setOnline(true);
    await pressButton('Sync now');

    expect(server.getCollections()).toHaveLength(2);
    expect(screen.getByRole('alert')).toHaveTextContent('Everything is synced');
  });

  test('names the cause of a failure', async () => {
    await renderProfile({ prepare: queueTwoCollections });
    await pressButton('Sync now');

    expect(screen.getByRole('alert')).toHaveTextContent(/server can’t be reached/);
  });
});

describe('data deletion', () => {
  async function requestDeletion() {
    await pressButton('Request data deletion');
    await pressButton('Request deletion');
  }

  test('creates an open request and states its date', async () => {
    const { server } = await renderProfile();
    await requestDeletion();

    expect(server.getDeletionRequests()).toMatchObject([{ state: 'open' }]);
    expect(screen.getByText(/will be erased on 27 January 2027/)).toBeOnTheScreen();
  });

  test('Cancel creates no request', async () => {
    const { server } = await renderProfile();
    await pressButton('Request data deletion');
    await pressButton('Cancel');

    expect(server.getDeletionRequests()).toEqual([]);
  });

  test('a failure is shown instead of a confirmation', async () => {
    const { setOnline } = await renderProfile();
    await setOnline(false);
    await requestDeletion();

    expect(screen.getByText(/server can’t be reached/)).toBeOnTheScreen();
    expect(queryHeading('Deletion requested')).toBeNull();
  });
});

describe('Sign out', () => {
  test('warns about queued collections', async () => {
    await renderProfile({ prepare: queueTwoCollections });
    await pressButton('Sign out');

    expect(screen.getByText(/2 collections have not synced/)).toBeOnTheScreen();
  });

  test('works offline and keeps the queue', async () => {
    const { getQueueRows } = await renderProfile({ prepare: queueTwoCollections });
    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(getControl('Sign in')).toBeOnTheScreen();
    expect(getQueueRows()).toHaveLength(2);
  });
});
