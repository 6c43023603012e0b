import { millisecondsInDay } from 'date-fns/constants';

import { HttpError } from '../errors';
import { formatTime, generateUuid } from '../state';
import { parseReturnUrl } from './returnUrl';

const MAX_KYC_ATTEMPT_COUNT = 3;
const KYC_ATTEMPT_WINDOW_MS = millisecondsInDay;
const DELETION_DELAY_MS = 14 * millisecondsInDay;

export function getProfile(state, { agent }) {
  return { body: serializeAgent(state, agent) };
}

export function startVerification(state, { agent, body }) {
  const returnUrl = parseReturnUrl(body);
  requireActiveAgent(agent);
  if (agent.kycStatus === 'approved') throw new HttpError(409, 'kyc_already_approved');
  if (agent.kycStatus !== 'pending') openVerificationSession(state, agent, returnUrl);
  if (agent.kycSession === null) throw new HttpError(409, 'kyc_in_review');
  const { sessionId, url } = agent.kycSession;
  return { body: { sessionId, url } };
}

export function requestDeletion(state, { agent }) {
  const isNew = !state.deletionRequests.has(agent.id);
  if (isNew) {
    const now = state.getCurrentTime();
    state.deletionRequests.set(agent.id, {
      id: generateUuid(state),
      agentId: agent.id,
      requestedAt: formatTime(now),
      state: 'open',
      dueAt: formatTime(now + DELETION_DELAY_MS),
    });
  }
  return { status: isNew ? 201 : 200, body: state.deletionRequests.get(agent.id) };
}

export function requireRecordingPermission(agent) {
  requireActiveAgent(agent);
  if (agent.kycStatus !== 'approved') throw new HttpError(403, 'agent_not_approved');
}

export function serializeAgent(state, agent) {
  const { remainingCount, retryAt } = getAttemptAllowance(state, agent);
  return {
    id: agent.id,
    fullName: agent.fullName,
    phone: agent.phone,
    area: agent.area,
    status: agent.status,
    kycStatus: agent.kycStatus,
    kycDeclineReason: agent.kycDeclineReason,
    createdAt: formatTime(agent.createdAt),
    kycCanResume: agent.kycStatus === 'pending' && agent.kycSession !== null,
    kycRemainingAttemptCount: remainingCount,
    kycRetryAt: formatTime(retryAt),
    deletionDueAt: state.deletionRequests.get(agent.id)?.dueAt ?? null,
  };
}

function requireActiveAgent(agent) {
  if (agent.status === 'suspended') throw new HttpError(403, 'agent_suspended');
}

function getAttemptAllowance(state, agent) {
  const expiryTimes = agent.kycAttemptTimes
    .map((time) => time + KYC_ATTEMPT_WINDOW_MS)
    .filter((expiryTime) => expiryTime > state.getCurrentTime());
  const remainingCount = Math.max(0, MAX_KYC_ATTEMPT_COUNT - expiryTimes.length);
  return { remainingCount, retryAt: remainingCount === 0 ? Math.min(...expiryTimes) : null };
}

function openVerificationSession(state, agent, returnUrl) {
  const now = state.getCurrentTime();
  const { retryAt } = getAttemptAllowance(state, agent);
  if (retryAt !== null) {
    const retryAfterSeconds = Math.ceil((retryAt - now) / 1000);
    throw new HttpError(429, 'kyc_attempts_exceeded', { 'retry-after': String(retryAfterSeconds) });
  }
  const sessionId = generateUuid(state);
  Object.assign(agent, {
    kycStatus: 'pending',
    kycDeclineReason: null,
    kycAttemptTimes: [...agent.kycAttemptTimes, now],
    kycSession: { sessionId, url: `https://verification.test/${sessionId}`, returnUrl },
  });
}
