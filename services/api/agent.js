/** @typedef {import('../../types/api').components['schemas']} Schemas */

export function createAgentApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['AgentProfile']>} */
    getProfile: () =>
      sendRequest({
        method: 'get',
        url: '/me',
        isExpectedBody: (body) => typeof body?.kycStatus === 'string',
      }),

    /** @returns {Promise<Schemas['KycSession']>} */
    createKycSession: (returnUrl) =>
      sendRequest({
        method: 'post',
        url: '/kyc/session',
        data: { returnUrl },
        isExpectedBody: (body) => typeof body?.sessionId === 'string',
      }),

    /** @returns {Promise<Schemas['DeletionRequestOutput']>} */
    requestDeletion: () =>
      sendRequest({
        method: 'post',
        url: '/deletion-requests',
        isExpectedBody: (body) => typeof body?.dueAt === 'string',
      }),
  };
}
