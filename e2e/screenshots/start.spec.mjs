import { createAgent } from '../../dev/stack/records.mjs';
import { setAgentStatus } from '../support/serverData.mjs';
import { test } from './support/fixtures.mjs';
import { LONG_NAME } from './support/samples.mjs';

test('sign-in', async ({ app, capture }) => {
  await app.open();
  await capture('sign-in', app.getButton('Sign in'));

  const popup = await app.pressForPopup('Sign in');
  await capture('sign-in-loading', app.getButton('Sign in'));

  await app.submitPopup(popup, 'Deny access');
  await capture('sign-in-failed', app.getText(/Sign-in was refused/));
});

test('sign-in after the session expired', async ({ app, page, stack, agent, capture }) => {
  await app.signIn(agent);
  await stack.database.query('DELETE FROM auth_sessions WHERE agent_id = $1', [agent.id]);
  await page.reload();
  await capture('sign-in-session-expired', app.getText(/Your session has ended/));
});

test('verification attempts', async ({ app, stack, capture }) => {
  await app.signIn(await createAgent(stack, { kycStatus: 'not_started' }));
  await capture('verification-not-started', app.getButton('Verify identity'));

  await app.refuseRequests(/^\/kyc/, { status: 502, code: 'kyc_provider_unavailable' });
  await app.press('Verify identity');
  await capture('verification-provider-down', app.getText(/verification service is down/));
  await app.restoreRequests();

  await app.declineVerification('The photo of the document was blurred.');
  await capture('verification-declined', app.getButton('Verify identity'));

  await app.declineVerification('The document has expired.');
  await app.declineVerification(
    'The name on the document does not match the name of the account, and the selfie was too dark to compare with the photo on the document.',
  );
  await capture('verification-attempts-exhausted', app.getHeading('No tries left for now'));
});

test('verification in progress', async ({ app, page, stack, capture }) => {
  await page.clock.install();
  await app.signIn(await createAgent(stack, { kycStatus: 'not_started' }));
  const abandonedPopup = await app.pressForPopup('Verify identity');
  await abandonedPopup.getByRole('button', { name: 'Approve' }).waitFor();
  await abandonedPopup.close();
  await capture('verification-open', app.getButton('Continue verification'));

  await app.submitPopup(await app.pressForPopup('Continue verification'), 'Leave in review');
  await capture('verification-in-review', app.getText('Checking for the result…'));

  await page.clock.fastForward('02:01');
  await capture('verification-polling-ended', app.getText(/taking longer than usual/));

  await app.setOffline(true);
  await capture('verification-offline', app.getText(/You are offline/));
});

test('verification gate of a suspended agent', async ({ app, stack, recycler, capture }) => {
  const agent = await createAgent(stack, { fullName: LONG_NAME });
  await app.signIn(agent);
  await app.dropRequests(/^\/collections/);
  await app.recordCollection(recycler);
  await setAgentStatus(stack, agent, 'suspended');
  await capture('verification-suspended', app.getText(/is safe on this phone/));
});

test('crash', async ({ app, page, capture }) => {
  await page.addInitScript(() => {
    window.createWeighpointStandIns = () => ({
      openDatabase: () => Promise.reject(new Error('The database cannot be opened')),
    });
  });
  await app.open();
  await capture('crash', app.getButton('Restart'));
});
