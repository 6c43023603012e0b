import { addYears } from 'date-fns';

import { describeBackends } from './support/backends';
import { signIn } from './support/clients';

describeBackends((backend) => {
  let socket;

  afterEach(() => socket.close());

  function connectSocket(token) {
    socket = backend.createSocket();
    socket.onopen = () => socket.send(JSON.stringify({ token }));
  }

  function waitForMessage(type) {
    return new Promise((resolve) => {
      socket.onmessage = ({ data }) => {
        const message = JSON.parse(data);
        if (message.type === type) resolve(message);
      };
    });
  }

  function waitForCloseCode() {
    return new Promise((resolve) => {
      socket.onclose = ({ code }) => resolve(code);
    });
  }

  async function connectNewAgent() {
    const session = await signIn(backend);
    connectSocket(session.token);
    await waitForMessage('ready');
    return session;
  }

  test('a change to the agent sends agent_changed', async () => {
    const { agent } = await connectNewAgent();
    const message = waitForMessage('agent_changed');

    await backend.setAgentStatus(agent, 'suspended');

    expect(await message).toEqual({ type: 'agent_changed' });
  });

  test('a new rate sends rates_changed', async () => {
    await connectNewAgent();
    const message = waitForMessage('rates_changed');

    const effectiveFrom = addYears(new Date(), 1).getTime();
    await backend.addRate({ wasteType: 'paper', pointsPerKg: 7, effectiveFrom });

    expect(await message).toEqual({ type: 'rates_changed' });
  });

  test('sign-out closes the socket with 4401', async () => {
    const { api } = await connectNewAgent();
    const closeCode = waitForCloseCode();

    await api.auth.deleteSession();

    expect(await closeCode).toBe(4401);
  });

  test('a bad token closes the socket with 4401', async () => {
    connectSocket('malformed');

    expect(await waitForCloseCode()).toBe(4401);
  });
});
