import { SignInScreen } from '../../modules/auth/screens/SignInScreen';
import type { Route } from '../route';

declare global {
  interface ScreenParams {
    SignIn: object;
  }
}

export const SIGNED_OUT_ROUTES: Route[] = [
  { name: 'SignIn', title: 'Sign in', path: 'sign-in', place: 'signedOut', Screen: SignInScreen },
];
