import { DEFAULT_RATES } from '../../domain/rates';
import { describeBackends } from './support/backends';
import { signIn } from './support/clients';
import { ANY_TIME, buildInput, offsetTime } from './support/inputs';

// Rates are shared by all test files, so only this one asserts points for glass.

describeBackends((backend) => {
  const changeTime = offsetTime(120);

  beforeAll(() =>
    backend.addRate({
      wasteType: 'glass',
      pointsPerKg: 6.5,
      effectiveFrom: Date.parse(changeTime),
    }),
  );

  test("the initial rates equal the app's defaults, also for an unverified agent", async () => {
    const { api } = await signIn(backend, { kycStatus: 'not_started' });

    expect(await api.rates.listRates()).toEqual(
      expect.arrayContaining(DEFAULT_RATES.map((rate) => ({ ...rate, effectiveFrom: ANY_TIME }))),
    );
  });

  test('a future rate is listed', async () => {
    const { api } = await signIn(backend);

    const rate = (await api.rates.listRates()).find(({ pointsPerKg }) => pointsPerKg === 6.5);

    expect(Date.parse(rate.effectiveFrom)).toBe(Date.parse(changeTime));
  });

  test.each([
    [-1, 40],
    [0, 65],
  ])('a collection captured %i s after a rate change earns %i', async (seconds, totalPoints) => {
    const { api } = await signIn(backend);
    const input = buildInput(await backend.addRecycler(), {
      capturedAt: offsetTime(seconds, changeTime),
      lines: [{ wasteType: 'glass', weightKg: 10, grade: 'A' }],
    });

    expect(await api.collections.createCollection(input)).toMatchObject({ totalPoints });
  });
});
