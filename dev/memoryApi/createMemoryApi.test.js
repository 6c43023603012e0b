import { createApi } from '../../services/api/createApi';
import { createMemoryApi } from './createMemoryApi';

// The routes are tested in dev/contract/. These tests cover the simulated failures.

let server;
let api;
let input;

beforeEach(() => {
  jest.useFakeTimers();
  server = createMemoryApi();
  const token = server.createToken(server.addAgent().id);
  api = createApi({
    apiUrl: 'https://api.test',
    httpAdapter: server.httpAdapter,
    getToken: () => token,
  });
  input = {
    id: '9f3a21c7-0000-4000-8000-000000000001',
    recyclerId: server.addRecycler().id,
    capturedAt: new Date().toISOString(),
    lines: [{ wasteType: 'plastic', weightKg: 2.5, grade: 'B' }],
  };
});

afterEach(() => jest.useRealTimers());

async function uploadCollection() {
  const outcome = api.collections.createCollection(input).then(
    (collection) => collection.status,
    (error) => error.code,
  );
  await jest.runAllTimersAsync();
  return { outcome: await outcome, storedCount: server.getCollections().length };
}

test.each([
  [{ type: 'lostRequest' }, 'network', 0],
  [{ type: 'lostResponse' }, 'network', 1],
  [{ type: 'hang' }, 'timeout', 0],
  [{ type: 'serverError' }, 'internal_error', 0],
  [{ type: 'refusal', status: 429, code: 'rate_limited' }, 'rate_limited', 0],
  [{ type: 'html', status: 401 }, 'network', 0],
  [{ type: 'delayedRequest', durationMs: 60_000 }, 'timeout', 1],
  [{ type: 'delayedResponse', durationMs: 1000 }, 'synced', 1],
])('the fault %j gives %s and stores %i collections', async (fault, outcome, storedCount) => {
  server.injectFault(fault);

  expect(await uploadCollection()).toEqual({ outcome, storedCount });
});

test('a fault ends after its count', async () => {
  server.injectFault({ type: 'lostRequest', count: 2 });

  expect((await uploadCollection()).outcome).toBe('network');
  expect((await uploadCollection()).outcome).toBe('network');
  expect((await uploadCollection()).outcome).toBe('synced');
});

test('a fault for another route is not applied', async () => {
  server.injectFault({ type: 'lostRequest', route: 'GET /me' });

  expect((await uploadCollection()).outcome).toBe('synced');
});

test('a request made offline does not reach the server', async () => {
  server.setOnline(false);

  expect(await uploadCollection()).toEqual({ outcome: 'network', storedCount: 0 });
});

test('an expired token is refused', async () => {
  server.expireTokens();

  expect((await uploadCollection()).outcome).toBe('unauthorized');
});
