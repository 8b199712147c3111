import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getStateFromPath, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useState, type ReactElement } from 'react';
import { useLayout } from '../common/hooks/useLayout';
import { MembershipGate } from '../modules/auth/components/MembershipGate';
import { useCartSync } from '../modules/cart/hooks/useCartSync';
import { BackgroundSync } from '../modules/offline/components/BackgroundSync';
import type { Identity } from '../stores/sessionStore';
import { Container, pathsOf, type Links } from './Container';
import type { StackNavigation } from './memberScreens';
import type { Route, Tab } from './route';
import { rootOf, routesAt } from './routes';
import { ScreenHost } from './ScreenHost';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabScene } from './TabScene';
import { wantedPath } from './wantedPath';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const tabPaths = TABS.map(({ tab, root }) => {
  const screens = { ...pathsOf(routesAt(tab)), ...pathsOf(routesAt('anyTab'), `${tab}/`) };
  return [tab, { initialRouteName: root.name, screens }] as const;
});

const LINKS = {
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabPaths) }, ...pathsOf(routesAt('overTabs')) },
  },
} as Links;

export async function preloadTab(tab: Tab): Promise<void> {
  await rootOf(tab)?.Screen.preload?.();
}

function stackScreens(routes: Route[], tab: Tab | null): ReactElement[] {
  return routes.map(route => (
    <Stack.Screen
      key={route.name}
      name={route.name}
      options={{ title: route.title, ...(route.opaque && { presentation: 'card' }) }}
    >
      {() => <ScreenHost route={route} tab={tab} />}
    </Stack.Screen>
  ));
}

function TabbedScreens(): ReactElement {
  const { wide } = useLayout();
  const navigation = useNavigation<StackNavigation>();
  const showOrder = useCallback(
    (orderId: string) => {
      const inTab = { screen: 'Orders', params: { orderId }, pop: true };
      navigation.navigate('Tabs', { screen: 'orders', params: inTab }, { pop: true });
    },
    [navigation],
  );
  useCartSync(showOrder);
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ tab }) => (
        <Tabs.Screen key={tab} name={tab}>
          {() => (
            <TabScene tab={tab}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                {stackScreens([...routesAt(tab), ...routesAt('anyTab')], tab)}
              </Stack.Navigator>
            </TabScene>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function MemberArea({ identity }: { identity: Identity }): ReactElement {
  const [wantedState] = useState(() => {
    const path = wantedPath();
    return path ? getStateFromPath(path, LINKS.config) : undefined;
  });
  return (
    <MembershipGate identity={identity}>
      <Container links={LINKS} initialState={wantedState}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabbedScreens} />
          <Stack.Group
            screenOptions={{ presentation: 'containedTransparentModal', animation: 'none' }}
          >
            {stackScreens(routesAt('overTabs'), null)}
          </Stack.Group>
        </Stack.Navigator>
      </Container>
      <BackgroundSync />
    </MembershipGate>
  );
}
