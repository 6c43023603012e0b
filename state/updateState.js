/** Merges `changes` into a new root object, so that consumers can compare state by identity. */
export function updateState(state$, changes) {
  state$.set({ ...state$.peek(), ...changes });
}
