import { canRecord, getGateState } from './agent';

const createAgent = (fields) => ({
  status: 'active',
  kycStatus: 'approved',
  kycCanResume: false,
  kycRemainingAttemptCount: 3,
  ...fields,
});

test.each([
  [createAgent(), true],
  [createAgent({ status: 'suspended' }), false],
  [createAgent({ kycStatus: 'pending' }), false],
  [null, false],
])('canRecord(%j) is %s', (agent, expected) => {
  expect(canRecord(agent)).toBe(expected);
});

test.each([
  ['suspended', { status: 'suspended' }],
  ['not_started', { kycStatus: 'not_started' }],
  ['open', { kycStatus: 'pending', kycCanResume: true, kycRemainingAttemptCount: 0 }],
  ['in_review', { kycStatus: 'pending' }],
  ['declined', { kycStatus: 'declined' }],
  ['attempts_exhausted', { kycStatus: 'declined', kycRemainingAttemptCount: 0 }],
])('the gate state is %s for %j', (gateState, fields) => {
  expect(getGateState(createAgent(fields))).toBe(gateState);
});
