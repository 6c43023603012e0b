/** @typedef {import('../../types/api').components['schemas']} Schemas */

const hasToken = (body) => typeof body?.token === 'string';

export function createAuthApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['StartedLogin']>} */
    startLogin: (returnUrl) =>
      sendRequest({
        method: 'post',
        url: '/auth/start',
        data: { returnUrl },
        isExpectedBody: (body) => typeof body?.authorizationUrl === 'string',
      }),

    /** @returns {Promise<Schemas['CreatedSession']>} */
    createSession: ({ code, codeVerifier }) =>
      sendRequest({
        method: 'post',
        url: '/auth/session',
        data: { code, codeVerifier },
        isExpectedBody: hasToken,
      }),

    /** @returns {Promise<Schemas['Token']>} */
    refreshToken: () =>
      sendRequest({ method: 'post', url: '/auth/refresh', isExpectedBody: hasToken }),

    deleteSession: () =>
      sendRequest({ method: 'delete', url: '/auth/session', isExpectedBody: (body) => !body }),
  };
}
