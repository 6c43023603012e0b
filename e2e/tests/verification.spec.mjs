import { randomUUID } from 'node:crypto';

import { createAgent } from '../../dev/stack/records.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { approveAgent, getBalance } from '../support/serverData.mjs';

const APPROVAL_TIMEOUT_MS = 10_000;

async function signInAsPendingAgent(app, stack) {
  const agent = await createAgent(stack, { kycStatus: 'pending' });
  await app.signIn(agent);
  await expect(app.getText('Checking for the result…')).toBeVisible();
  return agent;
}

test('check 2: an agent who has not started verification stops at the gate', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn(await createAgent(stack, { kycStatus: 'not_started' }));

  await expect(app.getButton('Verify identity')).toBeVisible();
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
});

test('check 3: an approval opens the Collect tab within 10 s', async ({ app, stack }) => {
  const agent = await signInAsPendingAgent(app, stack);

  await approveAgent(stack, agent);

  await expect(app.getTab('Collect')).toHaveAttribute('aria-selected', 'true', {
    timeout: APPROVAL_TIMEOUT_MS,
  });
});

test('check 3: with the socket blocked, polling finds an approval within 10 s', async ({
  app,
  page,
  stack,
}) => {
  // The page's clock measures the 10 s, so the result does not depend on the machine's load.
  await page.clock.install();
  await app.blockSocket();
  const agent = await signInAsPendingAgent(app, stack);
  // The worst case is an approval just after a poll, so the clock stops once one has run.
  await Promise.all([page.waitForResponse('**/me'), page.clock.pauseAt(Date.now() + 30_000)]);

  await approveAgent(stack, agent);
  await page.clock.fastForward(APPROVAL_TIMEOUT_MS);

  await expect(app.getTab('Collect')).toHaveAttribute('aria-selected', 'true');
});

test('a new login is declined, retries, is approved and awards points', async ({
  app,
  stack,
  recycler,
}) => {
  await app.signIn({ login: randomUUID(), fullName: 'Leila Mansour' });

  await app.declineVerification('The photo was blurred.');
  await expect(app.getText('You can try 2 more times today.')).toBeVisible();
  await app.submitPopup(await app.pressForPopup('Verify identity'), 'Approve');
  await app.recordCollection(recycler);

  await expect(app.getText('19 points awarded')).toBeVisible();
  expect(await getBalance(stack, recycler)).toBe(119);
});
