import { expect, test } from '../support/fixtures.mjs';

function exposeConnection() {
  window.createWeighpointStandIns = ({ openDatabase }) => ({
    async openDatabase() {
      window.connection = await openDatabase();
      return window.connection;
    },
  });
}

async function readStoredDrafts() {
  return JSON.stringify(await window.connection.getAllAsync('SELECT * FROM drafts'));
}

test('a draft is offered again after a restart', async ({ app, page, agent, recycler }) => {
  await page.addInitScript(exposeConnection);
  await app.signIn(agent);
  await app.startCollection(recycler);
  await app.enterLine({ material: 'Metal', weight: '4.1', grade: 'A' });
  // Nothing on screen shows when the last edit has been written.
  await expect.poll(() => page.evaluate(readStoredDrafts)).toMatch(/grade\W+A/);

  await page.reload();
  await app.press('Continue');

  await expect(app.getWeightField()).toHaveValue('4.1');
  await app.confirmCollection();
  await expect(app.getText('62 points awarded')).toBeVisible();
});
