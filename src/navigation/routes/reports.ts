import { ADMINS } from '../../../domain/users/user';
import type { OrdersBehindParams, ReportParams } from '../../modules/reports/services/reportParams';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Reports: Partial<ReportParams>;
    UsageTable: Partial<ReportParams>;
    OrdersBehind: Partial<OrdersBehindParams>;
  }
}

export const REPORT_ROUTES: Route[] = [
  route('Reports', {
    title: 'Reports',
    path: 'reports',
    place: 'reports',
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/reports/screens/LiveReportsScreen')).LiveReportsScreen,
  }),
  route('UsageTable', {
    title: 'Usage',
    path: 'reports/usage',
    place: 'reports',
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/reports/screens/UsageTableScreen')).UsageTableScreen,
  }),
  route('OrdersBehind', {
    title: 'Orders in a report',
    path: 'reports/orders',
    place: 'reports',
    roles: ADMINS,
    load: async () =>
      (await import('../../modules/reports/screens/OrdersBehindScreen')).OrdersBehindScreen,
  }),
];
