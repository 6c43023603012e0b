import './failOnWarnings';

import { act, render } from '@testing-library/react-native';

import { AppearanceProvider } from '../../app/AppearanceProvider';
import { StoresContext } from '../../context/contexts';
import { createPreferencesStore } from '../../state/preferences';
import { resetSystem } from './fakeSystem';

/** Renders a component that needs only the theme and the language. `system` is for `resetSystem`. */
export async function renderComponent(element, { system } = {}) {
  resetSystem(system);
  const preferences = createPreferencesStore({ services: {} });
  render(
    <StoresContext value={{ preferences }}>
      <AppearanceProvider>{element}</AppearanceProvider>
    </StoresContext>,
  );
  // Icons load their font after mounting.
  await act(async () => {});
}
