import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import PaletteIcon from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersIcon from 'lucide-react-native/icons/users';
import { ADMINS } from '../../../domain/users/user';
import { route, type Route } from '../route';
import { SET_PASSWORD_ROUTE } from './signedOut';

declare global {
  interface ScreenParams {
    Profile: object;
    Settings: object;
    Users: object;
    EmailLog: object;
    AuditLog: object;
    Jobs: object;
  }
}

const FOR_ADMINS = { place: 'admin', roles: ADMINS } as const;

export const COMPANY_ROUTES: Route[] = [
  route('Profile', {
    title: 'Account',
    path: 'account',
    place: 'account',
    load: async () => (await import('../../modules/auth/screens/ProfileScreen')).ProfileScreen,
  }),
  // Tablets are shared, so a link is often opened where someone is already signed in.
  { ...SET_PASSWORD_ROUTE, place: 'overTabs', opaque: true },
  route('Settings', {
    ...FOR_ADMINS,
    title: 'Branding and settings',
    path: 'admin/settings',
    admin: {
      group: 'Company',
      icon: PaletteIcon,
      description: 'Logo, colours, currency and shipping',
    },
    load: async () =>
      (await import('../../modules/organisation/screens/SettingsScreen')).SettingsScreen,
  }),
  route('Users', {
    ...FOR_ADMINS,
    title: 'Users',
    path: 'admin/users',
    admin: { group: 'Company', icon: UsersIcon, description: 'Invite people and set their roles' },
    load: async () => (await import('../../modules/users/screens/UsersScreen')).UsersScreen,
  }),
  route('EmailLog', {
    ...FOR_ADMINS,
    title: 'Email log',
    path: 'admin/emails',
    admin: { group: 'Records', icon: Mail, description: 'What was sent, and what failed' },
    load: async () => (await import('../../modules/emails/screens/EmailLogScreen')).EmailLogScreen,
  }),
  route('AuditLog', {
    ...FOR_ADMINS,
    title: 'Audit log',
    path: 'admin/audit',
    admin: { group: 'Records', icon: ScrollText, description: 'Who changed what, and when' },
    load: async () =>
      (await import('../../modules/activity/screens/AuditLogScreen')).AuditLogScreen,
  }),
  route('Jobs', {
    ...FOR_ADMINS,
    title: 'Background jobs',
    path: 'admin/jobs',
    admin: { group: 'Records', icon: ListChecks, description: 'Retry work that failed or stalled' },
    load: async () => (await import('../../modules/jobs/screens/JobsScreen')).JobsScreen,
  }),
];
