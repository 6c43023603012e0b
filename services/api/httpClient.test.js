import { createApi } from './createApi';

function createApiWithResponse(status, body, options) {
  const httpAdapter = async (config) => ({ status, data: body, headers: {}, config });
  return createApi({ apiUrl: 'https://api.test', httpAdapter, ...options });
}

test('JSON that is not the stored collection is not an acceptance', async () => {
  const api = createApiWithResponse(200, { id: 'other', lines: [] });

  await expect(api.collections.createCollection({ id: 'sent' })).rejects.toMatchObject({
    code: 'network',
    isFromApi: false,
  });
});

test('a batch response that lacks a result is not an answer', async () => {
  const results = [{ id: 'first', collection: { id: 'first', lines: [] }, error: null }];
  const api = createApiWithResponse(200, { results });

  await expect(
    api.collections.createBatch([{ id: 'first' }, { id: 'second' }]),
  ).rejects.toMatchObject({ isFromApi: false });
});

test("a gateway's JSON 401 does not end the session", async () => {
  const onUnauthorized = jest.fn();
  const api = createApiWithResponse(401, { message: 'Unauthorized' }, { onUnauthorized });

  await expect(api.agent.getProfile()).rejects.toMatchObject({ code: 'network' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a proxy's error page is reported as service_unavailable", async () => {
  const api = createApiWithResponse(502, '<h1>Bad Gateway</h1>');

  await expect(api.agent.getProfile()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('no request is sent after the signal has aborted', async () => {
  const httpAdapter = jest.fn();
  const controller = new AbortController();
  const api = createApi({ apiUrl: 'https://api.test', httpAdapter, signal: controller.signal });

  controller.abort();

  await expect(api.agent.getProfile()).rejects.toMatchObject({ code: 'network' });
  expect(httpAdapter).not.toHaveBeenCalled();
});
