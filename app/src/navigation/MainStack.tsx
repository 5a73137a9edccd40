import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import type { StackParams } from '../config/routes';
import { actionFor } from '../hooks/useOpen';
import { colors } from '../styles/theme';
import type { Handover } from './handover';
import { linking } from './linking';
import { preloadScreens, stackScreens } from './screens';
import { styles } from './styles';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: styles.seeThrough,
};

const guarded = ({
  children,
  navigation,
}: {
  children: ReactNode;
  navigation: { goBack(): void };
}) => (
  <ErrorBoundary onBack={() => navigation.goBack()}>{children}</ErrorBoundary>
);

/** The screens of a signed-in user. */
export function MainStack({ handover }: { handover: Handover }) {
  const container = useNavigationContainerRef();
  useEffect(() => {
    const leaving = new AbortController();
    void preloadScreens(leaving.signal);
    return () => leaving.abort();
  }, []);

  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() =>
        handover.tapped && container.dispatch(actionFor(handover.tapped))
      }>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">
          {() => <Tabs handover={handover} />}
        </Stack.Screen>
        {stackScreens.map(({ name, sheet, Screen }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={Screen}
            layout={guarded}
            options={sheet ? SHEET : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
