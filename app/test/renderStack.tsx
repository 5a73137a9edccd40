import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Overlays } from '../src/components/Overlays';
import { flushQueue } from '../src/store/actions';
import { selectPortfolio } from '../src/store/selectors/portfolio';
import { renderWithStore } from './renderWithStore';
import type { AppOptions } from './signedInApp';

export const NOW = '2026-11-18T09:12:00.000Z';

export type StackOptions = AppOptions & { params?: object };

const Stack = createNativeStackNavigator();

const Blank = () => null;

/**
 * Opens the screen `name` over the tabs, in a real navigator. The tabs, and
 * other screens that are not given, are blank.
 */
export async function renderStack(
  screens: Record<string, ComponentType>,
  name: string,
  { params, ...options }: StackOptions = {},
) {
  const navigation = createNavigationContainerRef();
  const all = { Tabs: Blank, Paywall: Blank, Review: Blank, ...screens };
  const app = await renderWithStore(
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(all).map(([route, Screen]) => (
            <Stack.Screen key={route} name={route} component={Screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </GestureHandlerRootView>,
    { now: NOW, ...options },
  );
  await act(async () => {});
  return {
    ...app,
    route: () => navigation.getCurrentRoute()?.name,
    goBack: () => act(async () => navigation.goBack()),
    shown: () => selectPortfolio(app.store.getState()),
    flush: () => act(() => app.store.dispatch(flushQueue())),
  };
}
