import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../app/App';
import { createServices } from '../services/createServices';
import { createDevice } from '../services/device/createDevice';

// The runner sets the variable. The browser tests set the global, so one build serves any stack.
const apiUrl = globalThis.weighpointApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

function registerPhoneApp() {
  const services = createServices({ apiUrl, device: createDevice() });
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') {
  // Required here because the stand-ins use browser globals as soon as they load.
  require('./browser/registerBrowserApp').registerBrowserApp({ apiUrl });
} else {
  registerPhoneApp();
}
