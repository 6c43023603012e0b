import { millisecondsInDay } from 'date-fns/constants';

import { DEFAULT_RATES } from '../../domain/rates';
import { awardCollection, reverseAward } from './awards';
import { serializeAgent } from './routes/agents';
import { openSession } from './routes/auth';
import { serializeCollection } from './routes/collections';
import { serializeRecycler } from './routes/recyclers';
import { formatTime, generateUuid } from './state';

const KYC_STATUS_BY_RESULT = {
  approved: 'approved',
  declined: 'declined',
  in_review: 'pending',
  expired: 'not_started',
};

/**
 * Creates what the administrator and the two providers do to the real server.
 * Times in arguments are epoch milliseconds; returned records have the API's shape.
 */
export function createControls(state, publishEvent) {
  const getAgent = (agentId) => serializeAgent(state, state.agents.get(agentId));
  const getRecycler = (recyclerId) => serializeRecycler(state.recyclers.get(recyclerId));

  function updateAgent(agentId, changes) {
    Object.assign(state.agents.get(agentId), changes);
    publishEvent('agent_changed', agentId);
  }

  function generateRecyclerId() {
    const digits = String(state.generateSerialNumber()).padStart(8, '0');
    return `TEST${digits.replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit])}`;
  }

  return {
    getAgent,
    getRecycler,
    updateAgent,
    getCollections: () => [...state.collections.values()].map(serializeCollection),
    getLedger: () => [...state.ledger],
    getDeletionRequests: () => [...state.deletionRequests.values()],

    /** Adds an approved, active agent who signed up a year ago, unless `fields` say otherwise. */
    addAgent(fields = {}) {
      const agent = {
        id: generateUuid(state),
        fullName: 'Amina Hassan',
        phone: '+201005550101',
        area: 'Maadi',
        status: 'active',
        kycStatus: 'approved',
        kycDeclineReason: null,
        kycSession: null,
        kycAttemptTimes: [],
        createdAt: state.getCurrentTime() - 365 * millisecondsInDay,
        ...fields,
      };
      state.agents.set(agent.id, agent);
      return getAgent(agent.id);
    },

    addRecycler(fields = {}) {
      const recycler = {
        id: generateRecyclerId(),
        displayName: 'Mona Adel',
        pointsBalance: 0,
        lastVisitAt: null,
        status: 'active',
        ...fields,
      };
      state.recyclers.set(recycler.id, recycler);
      return getRecycler(recycler.id);
    },

    updateRecycler(recyclerId, changes) {
      Object.assign(state.recyclers.get(recyclerId), changes);
    },

    addRate({ effectiveFrom = state.getCurrentTime(), ...fields }) {
      const defaultRate = DEFAULT_RATES.find((rate) => rate.wasteType === fields.wasteType);
      state.rates.push({ ...defaultRate, ...fields, effectiveFrom: formatTime(effectiveFrom) });
      publishEvent('rates_changed');
    },

    /** Stores a collection that another phone uploaded at `capturedAt`; the default is 19 points. */
    addCollection({ agentId, voidReason, ...fields }) {
      const input = {
        id: generateUuid(state),
        capturedAt: state.getCurrentTime(),
        lines: [{ wasteType: 'plastic', weightKg: 2.5, grade: 'B' }],
        lat: null,
        lng: null,
        accuracyM: null,
        ...fields,
      };
      const stateAtCapture = { ...state, getCurrentTime: () => input.capturedAt };
      const { collection } = awardCollection(stateAtCapture, state.agents.get(agentId), input);
      if (voidReason) reverseAward(stateAtCapture, collection, { reason: voidReason });
      return serializeCollection(collection);
    },

    /** Signs `agentId` in at the provider and returns the URL that the browser is sent to. */
    completeLogin(authorizationUrl, agentId) {
      const login = state.logins.get(authorizationUrl);
      login.agentId = agentId;
      return `${login.returnUrl}?code=${login.code}`;
    },

    failLogin(authorizationUrl, error) {
      return `${state.logins.get(authorizationUrl).returnUrl}?error=${error}`;
    },

    /**
     * Ends the agent's verification session with `result` (a key of KYC_STATUS_BY_RESULT).
     * Returns the URL that the browser is sent to, or null if no session was open.
     */
    completeVerification(agentId, result, declineReason = null) {
      const returnUrl = state.agents.get(agentId).kycSession?.returnUrl ?? null;
      updateAgent(agentId, {
        kycStatus: KYC_STATUS_BY_RESULT[result],
        kycDeclineReason: declineReason,
        kycSession: null,
      });
      return returnUrl;
    },

    createToken: (agentId) => openSession(state, agentId).token,

    expireTokens() {
      for (const row of state.tokens.values()) row.expiresAt = state.getCurrentTime();
    },
  };
}
