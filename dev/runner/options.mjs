import os from 'node:os';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST } from '../stack/stack.mjs';
import { SetupError } from './prerequisites.mjs';

const USAGE = 'Usage: npm run dev -- [--lan] [--port <first of 5 ports>] [--database <name>]';
const SERVICE_NAMES = ['app', 'api', 'signIn', 'verification', 'codes'];
const MAX_FIRST_PORT = 65536 - SERVICE_NAMES.length;

function getLanAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS ?? networkInterface?.address;
  if (!address) throw new SetupError('--lan needs a network connection with an IPv4 address.');
  return address;
}

function getPorts(firstPortText) {
  const firstPort = Number(firstPortText);
  if (!Number.isInteger(firstPort) || firstPort < 1 || firstPort > MAX_FIRST_PORT) {
    throw new SetupError(`--port must be from 1 to ${MAX_FIRST_PORT}; got ${firstPortText}.`);
  }
  return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, firstPort + index]));
}

function parseCommandLine() {
  try {
    return parseArgs({
      options: {
        lan: { type: 'boolean', default: false },
        port: { type: 'string', default: '8081' },
        database: { type: 'string', default: 'weighpoint_dev' },
      },
    }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\n${USAGE}`);
  }
}

export function readOptions() {
  const { lan, port, database } = parseCommandLine();
  return {
    isLan: lan,
    host: lan ? getLanAddress() : LOOPBACK_HOST,
    ports: getPorts(port),
    databaseName: database,
  };
}
