import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { Overlays } from '../src/components/Overlays';
import { selectPortfolio } from '../src/store/selectors/portfolio';
import { renderWithStore } from './renderWithStore';
import type { AppOptions } from './signedInApp';

const Stack = createNativeStackNavigator();
const Blank = () => null;

export const quotaWith = (remaining: number) => ({
  month: '2026-11',
  screenshots: { limit: 100, remaining },
  notes: { limit: 10, remaining: 10 },
  questions: { limit: 200, remaining: 200 },
});

/** Opens one screen of the way in, with blanks for those that it leads to. */
export async function renderCapture(
  Screen,
  { params, ...options }: AppOptions & { params?: object } = {},
) {
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, { name: 'Subject', params }];
  const app = await renderWithStore(
    <>
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Screen} />
          {['Tabs', 'Paywall', 'Review'].map(name => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </>,
    {
      ...options,
      routes: {
        'GET /quota': () => ({ quota: quotaWith(100) }),
        ...options.routes,
      },
    },
  );
  await act(async () => {});
  return {
    ...app,
    route: () => navigation.getCurrentRoute()?.name,
    goBack: () => act(async () => navigation.goBack()),
    holdings: () => selectPortfolio(app.store.getState()).holdings,
  };
}
