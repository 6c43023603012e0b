import { createAgent } from '../../dev/stack/records.mjs';
import { test } from './support/fixtures.mjs';
import { suspendTimeouts } from './support/pageScripts.mjs';
import { LONG_NAME } from './support/samples.mjs';

test('profile', async ({ app, stack, capture }) => {
  await app.signIn(await createAgent(stack, { area: 'Riverside North' }));
  await app.openTab('Profile');
  await capture('profile', app.getText('Riverside North'));

  await app.press('Point rates');
  await capture('rates', app.getHeading('Point rates'));
  await app.press('Back');

  await app.press(/^Language/);
  await capture('profile-language', app.getHeading('Language'));
  await app.pressInSheet('Close');

  await app.press(/^Appearance/);
  await capture('profile-appearance', app.getHeading('Appearance'));
  await app.pressInSheet('Close');

  await app.press('Sign out');
  await capture('profile-sign-out', app.getHeading('Sign out?'));
  await app.pressInSheet('Cancel');

  await app.press('Request data deletion');
  await capture('profile-deletion', app.getHeading('Delete your data?'));

  await app.press('Request deletion');
  await capture('profile-deletion-requested', app.getHeading('Deletion requested'));
});

test('profile offline, with long values', async ({ app, page, stack, recycler, capture }) => {
  const area = 'Northern Industrial Estate and Surrounding Riverside Villages';
  await app.signIn(await createAgent(stack, { fullName: LONG_NAME, area }));
  await app.setOffline(true);
  await app.recordCollection(recycler);
  await app.openTab('Profile');
  await capture('profile-offline-long-name', app.getText(area));

  await app.press('Sign out');
  await capture('profile-sign-out-queued', app.getButton('Sign out anyway'));
  await app.pressInSheet('Cancel');

  await app.press('Request data deletion');
  await app.press('Request deletion');
  await capture('profile-deletion-failed', app.getText(/server can’t be reached/));
  await app.pressInSheet('Cancel');

  await page.evaluate(suspendTimeouts);
  await app.press('Sync now');
  await capture('profile-sync-failed', page.getByRole('alert'));
});
