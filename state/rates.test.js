import { advanceTime, HOUR_MS, startSignedInApp } from '../dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await startSignedInApp();
});
afterEach(() => app.stores.stop());

const getMetalRate = () => app.stores.rates.getCurrentRates().metal.pointsPerKg;

test('an offline phone switches to a cached future rate on time', async () => {
  app.server.addRate({ wasteType: 'metal', pointsPerKg: 18, effectiveFrom: Date.now() + HOUR_MS });
  await advanceTime();
  await app.setOnline(false);
  await app.restart();
  expect(getMetalRate()).toBe(15);

  await advanceTime(HOUR_MS);

  expect(getMetalRate()).toBe(18);
});
