import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '../../app/App';
import { createServices } from '../../services/createServices';
import { createDevice } from '../../services/device/createDevice';
import { DatePicker } from './DatePicker';
import { LayoutDirectionView } from './LayoutDirectionView';
import { applyNativeStyles } from './nativeStyles';
import { installQrDecoder } from './qrDecoder';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { waitForStorageRelease } from './waitForStorageRelease';

/** Returns the device, with stand-ins for the modules that exist only on a phone. */
function createBrowserDevice() {
  const device = createDevice();
  const openDatabase = () => waitForStorageRelease().then(device.openDatabase);
  return { ...device, DatePicker, openDatabase, secureStore, sharing };
}

export function registerBrowserApp({ apiUrl }) {
  const device = createBrowserDevice();

  if (window.location.href.startsWith(device.browser.returnUrl)) {
    // This is the popup returning from sign-in or verification. It must not start the app, because
    // only one tab at a time can open the database.
    maybeCompleteAuthSession();
    return;
  }

  installQrDecoder();
  applyNativeStyles();
  // A browser test can define this function to replace parts of the device.
  const testStandIns = globalThis.createWeighpointStandIns?.(device);
  const services = createServices({ apiUrl, device: { ...device, ...testStandIns } });
  registerRootComponent(() => (
    <LayoutDirectionView>
      <App services={services} />
    </LayoutDirectionView>
  ));
}
