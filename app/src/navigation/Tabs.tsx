import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { TabBar } from '../components/TabBar';
import type { TabParams } from '../config/routes';
import { actionFor } from '../hooks/useOpen';
import { HomeScreen } from '../screens/Home';
import { useAppSelector } from '../store/hooks';
import { selectLoaded } from '../store/selectors/portfolio';
import type { Handover } from './handover';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator<TabParams>();

const DRAW_AHEAD_MS = 1500;

function LiveTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const loaded = useAppSelector(selectLoaded);
  const { preload } = navigation;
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
      labels={t('tabs', { returnObjects: true })}
      onOpen={to =>
        'tab' in to
          ? navigation.navigate(to.tab)
          : navigation.dispatch(actionFor(to))
      }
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
