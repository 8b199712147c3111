import { SET_PASSWORD_PATH } from '../../../domain/auth/contracts';
import { SignInScreen } from '../../modules/auth/screens/SignInScreen';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    SignIn: object;
    ForgotPassword: { email?: string };
    SetPassword: { token: string };
  }
}

export const SET_PASSWORD_ROUTE = route('SetPassword', {
  title: 'Set your password',
  path: SET_PASSWORD_PATH,
  place: 'signedOut',
  load: async () =>
    (await import('../../modules/auth/screens/SetPasswordScreen')).SetPasswordScreen,
});

export const SIGNED_OUT_ROUTES: Route[] = [
  { name: 'SignIn', title: 'Sign in', path: 'sign-in', place: 'signedOut', Screen: SignInScreen },
  route('ForgotPassword', {
    title: 'Forgot password',
    path: 'forgot-password',
    place: 'signedOut',
    load: async () =>
      (await import('../../modules/auth/screens/ForgotPasswordScreen')).ForgotPasswordScreen,
  }),
  SET_PASSWORD_ROUTE,
];
