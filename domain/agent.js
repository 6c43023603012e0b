/** Only an approved, active agent may record. `agent` is null while signed out. */
export function canRecord(agent) {
  return agent?.status === 'active' && agent.kycStatus === 'approved';
}

/**
 * Returns why an agent who cannot record is held at the verification gate.
 *
 * @returns {'suspended' | 'not_started' | 'open' | 'in_review' | 'declined' | 'attempts_exhausted'}
 */
export function getGateState(agent) {
  if (agent.status === 'suspended') return 'suspended';
  if (agent.kycStatus === 'pending') return agent.kycCanResume ? 'open' : 'in_review';
  if (agent.kycRemainingAttemptCount === 0) return 'attempts_exhausted';
  return agent.kycStatus === 'declined' ? 'declined' : 'not_started';
}
