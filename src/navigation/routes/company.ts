import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Profile: object;
  }
}

export const COMPANY_ROUTES: Route[] = [
  route('Profile', {
    title: 'Account',
    path: 'account',
    place: 'account',
    load: async () => (await import('../../modules/auth/screens/ProfileScreen')).ProfileScreen,
  }),
];
