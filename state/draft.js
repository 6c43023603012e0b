import { observable } from '@legendapp/state';

import { createQueuedCollection, NO_POSITION } from '../domain/collection';
import { evaluateDraft } from '../domain/draft';
import { MAX_LINE_COUNT } from '../domain/limits';
import { withTimeout } from '../services/concurrency';
import { catchErrorCode } from '../services/errors';
import { LOCATION_TIMEOUT_MS, takeLocationFix } from '../services/locationFix';
import { updateState } from './updateState';

const IDLE_LOCATION = { status: 'idle', accuracyM: null };
const INITIAL_STATE = {
  draft: null,
  location: IDLE_LOCATION,
  isSaving: false,
  errorCode: null,
  lastSaved: null,
};

async function attachLatePosition({ queue }, collectionId, fixPromise) {
  // The timeout also bounds a permission prompt that is never answered.
  const fix = await withTimeout(fixPromise, LOCATION_TIMEOUT_MS);
  if (fix?.position) await catchErrorCode(() => queue.attachPosition(collectionId, fix.position));
}

export function createDraftStore({ services, activeAccount, preferences, rates, lookup, sync }) {
  const { clock, device } = services;
  const state$ = observable({ ...INITIAL_STATE });
  /** The draft's location fix, as `{ promise, result }`; `result` is null while it is running. */
  let locationFix = null;
  /** The save of the draft, shared by repeated confirmations until it fails or a draft starts. */
  let savePromise = null;

  function createLine(fields) {
    const { lastWasteType } = preferences.state$.peek();
    const key = device.generateUuid();
    return { key, wasteType: lastWasteType, weightText: '', grade: null, ...fields };
  }

  function getRecyclerFields(recyclerId) {
    const { recycler } = lookup.state$.peek();
    return recycler?.id === recyclerId
      ? { recyclerName: recycler.displayName, pointsBalance: recycler.pointsBalance }
      : null;
  }

  /** During a save, a write would store the draft again after the save has deleted it. */
  function canEdit() {
    return activeAccount.get() !== null && !state$.peek().isSaving;
  }

  async function setDraft(draft) {
    const { drafts, signal } = activeAccount.get();
    updateState(state$, { draft, errorCode: null });
    const result = await catchErrorCode(() =>
      draft ? drafts.saveDraft(draft) : drafts.deleteDraft(),
    );
    if (result.errorCode && !signal.aborted) updateState(state$, result);
  }

  function replaceDraft(draft) {
    if (!canEdit()) return;
    locationFix = null;
    savePromise = null;
    updateState(state$, { location: IDLE_LOCATION });
    setDraft(draft);
  }

  function editDraft(getChanges) {
    const { draft } = state$.peek();
    if (draft && canEdit()) setDraft({ ...draft, ...getChanges(draft) });
  }

  async function saveCollection(account, draft, evaluation) {
    const collection = createQueuedCollection({
      draft,
      evaluation,
      position: locationFix?.result?.position ?? NO_POSITION,
      capturedAt: clock.getTime(),
    });
    updateState(state$, { isSaving: true, errorCode: null });
    if (locationFix && !locationFix.result) {
      sync.holdUploads(attachLatePosition(account, collection.id, locationFix.promise));
    }

    const { errorCode } = await catchErrorCode(() =>
      account.queue.enqueueCollection(collection, draft.originalId),
    );
    if (account.signal.aborted) return errorCode ? { errorCode } : { collection };
    if (errorCode) {
      savePromise = null;
      updateState(state$, { isSaving: false, errorCode });
      return { errorCode };
    }

    locationFix = null;
    lookup.startCooldown(draft.recyclerId);
    updateState(state$, {
      ...INITIAL_STATE,
      lastSaved: { collection, recyclerName: draft.recyclerName },
    });
    preferences.setPreference('lastWasteType', draft.lines[draft.lines.length - 1].wasteType);
    sync.uploadDueRows();
    return { collection };
  }

  activeAccount.onChange((account) => {
    locationFix = null;
    savePromise = null;
    updateState(state$, { ...INITIAL_STATE, draft: account?.initialState.draft ?? null });
  });

  lookup.state$.recycler.onChange(() => {
    const recyclerFields = getRecyclerFields(state$.peek().draft?.recyclerId ?? null);
    if (recyclerFields) editDraft(() => recyclerFields);
  });

  return {
    state$,

    /**
     * Replaces any current draft. `lines` prefills it; by default it has one empty line.
     * `originalId` names the voided collection that the draft corrects.
     */
    startDraft: (recyclerId, lines = [{}], originalId = null) =>
      replaceDraft({
        id: device.generateUuid(),
        originalId,
        recyclerId,
        recyclerName: null,
        pointsBalance: null,
        ...getRecyclerFields(recyclerId),
        lines: lines.map(createLine),
      }),

    discardDraft: () => replaceDraft(null),

    /** Returns the key of the new line, or null if no line can be added. */
    addLine() {
      const { draft } = state$.peek();
      if (!draft || !canEdit() || draft.lines.length >= MAX_LINE_COUNT) return null;
      const line = createLine();
      editDraft(({ lines }) => ({ lines: [...lines, line] }));
      return line.key;
    },

    updateLine: (key, changes) =>
      editDraft(({ lines }) => ({
        lines: lines.map((line) => (line.key === key ? { ...line, ...changes } : line)),
      })),

    removeLine: (key) =>
      editDraft(({ lines }) => ({ lines: lines.filter((line) => line.key !== key) })),

    async startLocationFix() {
      const fix = { promise: takeLocationFix(device.location), result: null };
      locationFix = fix;
      updateState(state$, { location: { status: 'locating', accuracyM: null } });
      fix.result = await fix.promise;
      if (locationFix !== fix) return;
      const { status, position } = fix.result;
      updateState(state$, { location: { status, accuracyM: position?.accuracyM ?? null } });
    },

    /** Resolves with `{ collection }` once it is in SQLite; it never waits for network or GPS. */
    async confirmDraft() {
      if (savePromise) return savePromise;
      const { draft } = state$.peek();
      const evaluation = evaluateDraft(draft?.lines ?? [], rates.getCurrentRates());
      if (evaluation.errorCode) return { errorCode: evaluation.errorCode };
      savePromise = saveCollection(activeAccount.get(), draft, evaluation);
      return savePromise;
    },

    dismissLastSaved: () => updateState(state$, { lastSaved: null }),
  };
}
