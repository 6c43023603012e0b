import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { canRecord } from '../domain/agent';
import { useAgent } from '../hooks/useAgent';
import { useAppearance } from '../hooks/useAppearance';
import { CollectionScreen } from '../screens/CollectionScreen';
import { EntryScreen } from '../screens/EntryScreen';
import { RatesScreen } from '../screens/RatesScreen';
import { RecyclerScreen } from '../screens/RecyclerScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { VerificationScreen } from '../screens/VerificationScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** Only the screens that `agent` may use exist, so no navigation can pass the gate. */
function renderScreens(agent) {
  if (!agent) return <Stack.Screen name="SignIn" component={SignInScreen} />;
  if (!canRecord(agent)) return <Stack.Screen name="Verification" component={VerificationScreen} />;
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Recycler" component={RecyclerScreen} />
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="Rates" component={RatesScreen} />
    </>
  );
}

export function RootNavigator() {
  const agent = useAgent();
  const { colors, direction, scheme } = useAppearance();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer theme={navigationTheme} direction={direction}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {renderScreens(agent)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
