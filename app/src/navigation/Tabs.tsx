import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, useCallback, useEffect } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TabBar } from '../components/TabBar';
import type { Destination } from '../config/destination';
import type { TabParams } from '../config/routes';
import { actionFor } from '../hooks/useOpen';
import { TAB_LABELS } from '../i18n/wordHome';
import { HomeScreen } from '../screens/Home';
import { useAppSelector } from '../store/hooks';
import { selectLoaded } from '../store/selectors/portfolio';
import type { Handover } from './handover';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

const DRAW_AHEAD_MS = 1500;

function LiveTabBar({ state, navigation }: BottomTabBarProps) {
  const loaded = useAppSelector(selectLoaded);
  const { preload, navigate, dispatch } = navigation;
  const open = useCallback(
    (to: Destination) =>
      'tab' in to ? navigate(to.tab) : dispatch(actionFor(to)),
    [navigate, dispatch],
  );
  useEffect(() => {
    // Drawing a tab takes too long to leave until it is tapped.
    const timers = (loaded ? tabScreens : []).map(({ name }, at) =>
      setTimeout(() => preload(name), (at + 1) * DRAW_AHEAD_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [loaded, preload]);
  return (
    <TabBar
      current={state.routeNames[state.index] as keyof TabParams}
      labels={TAB_LABELS}
      onOpen={open}
    />
  );
}

const tabBar = (props: BottomTabBarProps) => <LiveTabBar {...props} />;

const guarded = ({ children }: { children: React.ReactNode }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

export const Tabs = memo(({ handover }: { handover: Handover }) => {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home">
        {() => <HomeScreen frame={handover.frame} place={handover.place} />}
      </Tab.Screen>
      {tabScreens.map(({ name, Screen }) => (
        <Tab.Screen key={name} name={name} component={Screen} />
      ))}
    </Tab.Navigator>
  );
});
