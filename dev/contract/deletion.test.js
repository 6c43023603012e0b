import { differenceInHours } from 'date-fns';

import { describeBackends } from './support/backends';
import { signIn } from './support/clients';
import { ANY_TIME } from './support/inputs';

describeBackends((backend) => {
  test.each(['active', 'suspended'])('an agent who is %s opens a request', async (status) => {
    const { api, agent } = await signIn(backend, { status });

    expect(await api.agent.requestDeletion()).toEqual({
      id: expect.any(String),
      agentId: agent.id,
      requestedAt: ANY_TIME,
      state: 'open',
      dueAt: ANY_TIME,
    });
    expect(api.lastResponse.status).toBe(201);
  });

  test('a request is due after 14 days', async () => {
    const { api } = await signIn(backend);

    const { requestedAt, dueAt } = await api.agent.requestDeletion();

    expect(differenceInHours(dueAt, requestedAt, { roundingMethod: 'round' })).toBe(14 * 24);
  });

  test('a repeat returns the open request with 200', async () => {
    const { api } = await signIn(backend);
    const request = await api.agent.requestDeletion();

    expect(await api.agent.requestDeletion()).toEqual(request);
    expect(api.lastResponse.status).toBe(200);
  });

  test('the profile shows the due time', async () => {
    const { api } = await signIn(backend);

    const { dueAt } = await api.agent.requestDeletion();

    expect(await api.agent.getProfile()).toMatchObject({ deletionDueAt: dueAt });
  });
});
