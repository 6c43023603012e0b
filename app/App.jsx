import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarHost } from '../components/ui';
import { ServicesContext, StoresContext } from '../context/contexts';
import { createStores } from '../state/createStores';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';
import { Startup } from './Startup';

SplashScreen.preventAutoHideAsync();

/** @param {object} props.services The result of `createServices`. */
export function App({ services }) {
  const [stores] = useState(() => createStores(services));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppearanceProvider>
              {/* Every screen is dark under the status bar, in both color schemes. */}
              <StatusBar style="light" />
              <CrashBoundary>
                <Startup>
                  <SnackbarHost>
                    <RootNavigator />
                  </SnackbarHost>
                </Startup>
              </CrashBoundary>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoresContext>
    </ServicesContext>
  );
}
