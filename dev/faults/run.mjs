// `npm run test:faults`: the long simulation, then uploads to a real server that keeps failing.

import path from 'node:path';

import { execa } from 'execa';

const SEEDS = [1, 2, 3, 4];
const SEQUENCE_COUNT_PER_SEED = 2500;

/** Runs Jest in one process and resolves with whether its tests passed. */
async function runJest(jestArguments, environment) {
  const { failed } = await execa('jest', ['--runInBand', '--verbose', ...jestArguments], {
    cwd: path.resolve(import.meta.dirname, '../..'),
    env: environment,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  return !failed;
}

function runSimulation(seed) {
  return runJest(['--selectProjects', 'simulation'], {
    SIMULATION_SEED: String(seed),
    SIMULATION_SEQUENCE_COUNT: String(SEQUENCE_COUNT_PER_SEED),
  });
}

console.log(`Simulating ${SEEDS.length * SEQUENCE_COUNT_PER_SEED} sequences. This takes minutes.`);
const results = await Promise.all(SEEDS.map(runSimulation));

console.log('Uploading to the real server while its process and database connections fail.');
results.push(await runJest(['--config', 'dev/faults/jest.config.js']));

const hasPassed = results.every(Boolean);
console.log(
  `The fault run ${hasPassed ? 'passed' : 'failed'} in ${Math.round(process.uptime())} s.`,
);
process.exitCode = hasPassed ? 0 : 1;
