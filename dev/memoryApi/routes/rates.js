export function listRates(state) {
  return { body: state.rates };
}
