import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useStores } from '../hooks/useStores';
import { FONT_SOURCES } from '../styles/fonts';

/** Keeps the splash screen until the fonts and stores are ready. A failure goes to CrashBoundary. */
export function Startup({ children }) {
  const stores = useStores();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areStoresStarted, setAreStoresStarted] = useState(false);
  const [storeError, setStoreError] = useState(null);
  const isReady = areFontsLoaded && areStoresStarted;

  useEffect(() => {
    stores.start().then(() => setAreStoresStarted(true), setStoreError);
    return () => stores.stop();
  }, [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (storeError || fontError) throw storeError ?? fontError;
  return isReady ? children : null;
}
