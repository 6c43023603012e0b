import { HttpError } from '../errors';
import { parseInput, recyclerIdSchema } from '../schemas';
import { formatTime } from '../state';
import { requireRecordingPermission } from './agents';

export function lookUpRecycler(state, { agent, pathId }) {
  requireRecordingPermission(agent);
  const recycler = state.recyclers.get(parseInput(recyclerIdSchema, pathId));
  if (!recycler) throw new HttpError(404, 'recycler_not_found');
  return { body: serializeRecycler(recycler) };
}

export function serializeRecycler(recycler) {
  return { ...recycler, lastVisitAt: formatTime(recycler.lastVisitAt) };
}
