import { createContext } from 'react';

/** The injected services. */
export const ServicesContext = createContext(null);

/** The result of `createStores`. */
export const StoresContext = createContext(null);

/** The result of `createTheme`. */
export const AppearanceContext = createContext(null);

/** A function that shows a short message at the bottom of the screen. */
export const SnackbarContext = createContext(null);
