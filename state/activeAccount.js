import { event } from '@legendapp/state';

/** Holds the signed-in agent's account, from `openAccount`, or null. */
export function createActiveAccount() {
  const changed = event();
  let account = null;

  return {
    get: () => account,

    /** Closes the previous account. */
    set(nextAccount) {
      account?.close();
      account = nextAccount;
      changed.fire();
    },

    onChange: (listener) => changed.on(() => listener(account)),
  };
}
