import Hourglass from 'lucide-react-native/icons/hourglass';
import { LINKED_SCREENS } from '../../../domain/emails/screenPaths';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Waiting: object;
  }
}

export const APPROVAL_ROUTES: Route[] = [
  route('Waiting', {
    title: 'Waiting for a decision',
    path: LINKED_SCREENS.waiting,
    place: 'admin',
    roles: ADMINS,
    admin: {
      group: 'Orders',
      description: 'Overdue approvals and top-up requests',
      icon: Hourglass,
    },
    load: async () => (await import('../../modules/approvals/screens/WaitingScreen')).WaitingScreen,
  }),
];
