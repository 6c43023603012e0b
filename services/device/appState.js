import { AppState } from 'react-native';

// iOS is `inactive` while a system prompt covers the app, which keeps running.
const isForegroundStatus = (status) => status !== 'background';

export const appState = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};
