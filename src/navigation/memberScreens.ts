import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Screens } from '../common/hooks/useScreens';
import type { Route, Tab } from './route';
import { rootOf, ROUTES } from './routes';

export type StackNavigation = NativeStackNavigationProp<ParamListBase>;

interface Here {
  navigation: StackNavigation;
  route: Route;
  params: object | undefined;
  /** Null for a screen over the tabs. */
  tab: Tab | null;
  wide: boolean;
}

/** The ways on from one screen behind sign-in. */
export function memberScreens({ navigation, route, params, tab, wide }: Here): Screens {
  const open = (name: string, given: object = {}): void => {
    const place = ROUTES.find(each => each.name === name)?.place;
    if (!place || place === 'signedOut')
      throw new Error(`No screen named ${name} is open to members`);
    if (place === 'overTabs') return navigation.navigate(name, given);

    const target = place === 'anyTab' ? (tab ?? 'home') : place;
    const isRoot = rootOf(target)?.name === name;
    if (target === tab && !isRoot) return navigation.navigate(name, given);
    // `initial: false` leaves the tab's own screen underneath, so that Back has somewhere to go.
    const inTab = { screen: name, params: given, initial: isRoot, pop: true };
    navigation.navigate('Tabs', { screen: target, params: inTab }, { pop: true });
  };

  return {
    open: (...[name, given]) => open(name, given),
    setParams: changed => navigation.setParams(changed),
    select(changed) {
      if (wide) navigation.setParams(changed);
      else navigation.push<string>(route.name, { ...params, ...changed });
    },
    back() {
      const root = tab && rootOf(tab);
      if (root && navigation.getState().index === 0) navigation.replace<string>(root.name);
      else navigation.goBack();
    },
    adminEntries: ROUTES.flatMap(({ admin, title, name }) =>
      admin ? [{ ...admin, title, open: () => open(name) }] : [],
    ),
  };
}
