import { getStateFromPath, type ParamListBase } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import { Suspense, type ReactElement } from 'react';
import { ScreensContext, type Screens } from '../common/hooks/useScreens';
import { LaunchScreen } from '../modules/auth/screens/LaunchScreen';
import { Container, pathsOf, type Links } from './Container';
import { SIGNED_OUT_ROUTES } from './routes/signedOut';
import { rememberWantedPath } from './wantedPath';

const Stack = createNativeStackNavigator();

const LINKS: Links = {
  config: { initialRouteName: 'SignIn', screens: pathsOf(SIGNED_OUT_ROUTES) },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (!state) rememberWantedPath(path);
    return state;
  },
};

function screensFor(navigation: NativeStackNavigationProp<ParamListBase>): Screens {
  const setParams = (params: object): void => navigation.setParams(params);
  return {
    open: (...[name, params]) => navigation.navigate<string>(name, params, { pop: true }),
    select: setParams,
    setParams,
    back: () => navigation.goBack(),
    adminEntries: [],
  };
}

export function SignedOutArea(): ReactElement {
  return (
    <Container links={LINKS}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SIGNED_OUT_ROUTES.map(({ name, title, Screen }) => (
          <Stack.Screen key={name} name={name} options={{ title }}>
            {({ route, navigation }) => (
              <ScreensContext
                value={screensFor(navigation as NativeStackNavigationProp<ParamListBase>)}
              >
                <Suspense fallback={<LaunchScreen />}>
                  <Screen {...route.params} whileLoading={<LaunchScreen />} />
                </Suspense>
              </ScreensContext>
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </Container>
  );
}
