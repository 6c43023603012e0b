import { describeBackends } from './support/backends';
import { expectApiError, signIn } from './support/clients';
import { UNKNOWN_RECYCLER_ID } from './support/inputs';

describeBackends((backend) => {
  test.each(['active', 'blocked'])('a recycler who is %s is returned', async (status) => {
    const { api } = await signIn(backend);
    const { id } = await backend.addRecycler({ displayName: 'Mona Adel', status });

    expect(await api.recyclers.getRecycler(id)).toEqual({
      id,
      displayName: 'Mona Adel',
      pointsBalance: 0,
      lastVisitAt: null,
      status,
    });
  });

  test('an unknown recycler gives 404', async () => {
    const { api } = await signIn(backend);

    await expectApiError(api.recyclers.getRecycler(UNKNOWN_RECYCLER_ID), 404, 'recycler_not_found');
  });

  test('a malformed ID gives 422', async () => {
    const { api } = await signIn(backend);

    await expectApiError(api.recyclers.getRecycler('abc'), 422, 'validation_error');
  });

  test.each([
    [{ status: 'suspended' }, 'agent_suspended'],
    [{ kycStatus: 'not_started' }, 'agent_not_approved'],
    [{ status: 'suspended', kycStatus: 'not_started' }, 'agent_suspended'],
  ])('a lookup by an agent with %j gives %s', async (agentFields, code) => {
    const { api } = await signIn(backend, agentFields);
    const { id } = await backend.addRecycler();

    await expectApiError(api.recyclers.getRecycler(id), 403, code);
  });
});
