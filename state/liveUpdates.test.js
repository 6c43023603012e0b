import { advanceTime, MINUTE_MS, SECOND_MS, startSignedInApp } from '../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const suspendAgent = () => app.server.updateAgent(app.agent.id, { status: 'suspended' });
const getAgentStatus = () => app.getState('session').agent.status;

test('a change to the agent reaches the open app', async () => {
  suspendAgent();
  await advanceTime();

  expect(getAgentStatus()).toBe('suspended');
});

test('a new rate reaches the open app', async () => {
  app.server.addRate({ wasteType: 'metal', pointsPerKg: 18 });
  await advanceTime();

  expect(app.stores.rates.getCurrentRates().metal.pointsPerKg).toBe(18);
});

test('a change missed during an outage arrives within 30 s of its end', async () => {
  app.server.setSocketsBlocked(true);
  await advanceTime(10 * MINUTE_MS);
  suspendAgent();

  app.server.setSocketsBlocked(false);
  await advanceTime(30 * SECOND_MS);

  expect(getAgentStatus()).toBe('suspended');
});

test('no event is received in the background', async () => {
  app.controls.setForeground(false);

  suspendAgent();
  await advanceTime(MINUTE_MS);

  expect(getAgentStatus()).toBe('active');
});
