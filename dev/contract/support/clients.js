import { createApi } from '../../../services/api/createApi';

export const RETURN_URL = 'weighpoint://return';

/** Creates the app's API client, plus `lastResponse` for assertions on status and headers. */
export function createClient(backend, token = null) {
  const client = createApi({
    apiUrl: backend.apiUrl,
    getToken: () => token,
    httpAdapter: async (config) => {
      client.lastResponse = await backend.httpAdapter(config);
      return client.lastResponse;
    },
  });
  return client;
}

/** Runs the hosted login for a new agent and returns the body for POST /auth/session. */
export async function obtainLoginCode(backend, agentFields = {}) {
  const agent = await backend.addAgent(agentFields);
  const { authorizationUrl, codeVerifier } =
    await createClient(backend).auth.startLogin(RETURN_URL);
  const returnUrl = new URL(await backend.completeLogin(authorizationUrl, agent));
  return { code: returnUrl.searchParams.get('code'), codeVerifier };
}

/** Signs in a new agent, who is approved and active unless `agentFields` say otherwise. */
export async function signIn(backend, agentFields) {
  const loginCode = await obtainLoginCode(backend, agentFields);
  const { token, agent } = await createClient(backend).auth.createSession(loginCode);
  return { token, agent, api: createClient(backend, token) };
}

export function expectApiError(request, status, code) {
  return expect(request).rejects.toMatchObject({ status, code, isFromApi: true });
}
