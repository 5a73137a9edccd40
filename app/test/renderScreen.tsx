import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Overlays } from '../src/components/Overlays';
import { renderWithStore } from './renderWithStore';
import type { AppOptions } from './signedInApp';

const Stack = createNativeStackNavigator();

const Start = () => null;

/** Opens one screen over an empty one, in a real navigator. */
export async function renderScreen(
  Screen: ComponentType,
  options?: AppOptions,
) {
  const app = await renderWithStore(
    <NavigationContainer
      initialState={{ routes: [{ name: 'Start' }, { name: 'Screen' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={Start} />
        <Stack.Screen name="Screen" component={Screen} />
      </Stack.Navigator>
      <Overlays />
    </NavigationContainer>,
    { now: '2026-11-18T09:12:00.000Z', ...options },
  );
  await act(async () => {});
  return app;
}
