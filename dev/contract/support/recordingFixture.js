import { signIn } from './clients';
import { buildInput } from './inputs';

/** Signs in a new agent and adds a recycler, with shorthands for recording between the two. */
export async function createRecordingFixture(backend) {
  const { api, agent } = await signIn(backend);
  const recycler = await backend.addRecycler({ displayName: 'Mona Adel' });
  return {
    api,
    agent,
    recycler,
    record: (fields) => api.collections.createCollection(buildInput(recycler, fields)),
    getRecycler: () => api.recyclers.getRecycler(recycler.id),
    getLedgerDeltas: () => backend.getLedgerDeltas(recycler),
  };
}
