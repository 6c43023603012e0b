import { createMemoryApi } from '../../memoryApi/createMemoryApi';

/** Presents the in-memory API with the same members as createServerBackend. */
export function createMemoryBackend() {
  const server = createMemoryApi();
  return {
    ...server,
    name: 'in-memory API',
    apiUrl: 'https://api.test',
    completeLogin: (authorizationUrl, agent) => server.completeLogin(authorizationUrl, agent.id),
    setAgentStatus: (agent, status) => server.updateAgent(agent.id, { status }),
    setRecyclerStatus: (recycler, status) => server.updateRecycler(recycler.id, { status }),
    completeVerification: ({ agent, result, declineReason }) =>
      server.completeVerification(agent.id, result, declineReason),
    getLedgerDeltas: (recycler) =>
      server
        .getLedger()
        .filter((entry) => entry.recyclerId === recycler.id)
        .map((entry) => entry.delta),
  };
}
