import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import { ADMINS } from '../../../domain/users/user';
import type { InvoiceFilters } from '../../modules/invoices/services/invoiceFilters';
import { route, type Route } from '../route';

declare global {
  interface ScreenParams {
    Invoices: { invoiceId?: string } & InvoiceFilters;
    Invoice: { invoiceId: string };
    CostCentres: object;
    Billing: object;
  }
}

export const PAYMENT_ROUTES: Route[] = [
  route('Invoices', {
    title: 'Invoices',
    path: 'invoices/:invoiceId?',
    place: 'invoices',
    load: async () =>
      (await import('../../modules/invoices/screens/InvoiceListScreen')).InvoiceListScreen,
  }),
  route('Invoice', {
    title: 'Invoice',
    path: 'invoice/:invoiceId',
    place: 'anyTab',
    load: async () => (await import('../../modules/invoices/screens/InvoiceScreen')).InvoiceScreen,
  }),
  route('CostCentres', {
    title: 'Cost centres',
    path: 'admin/cost-centres',
    place: 'admin',
    roles: ADMINS,
    admin: { group: 'Company', description: 'What orders can be charged to', icon: Landmark },
    load: async () =>
      (await import('../../modules/payments/screens/CostCentresScreen')).CostCentresScreen,
  }),
  route('Billing', {
    title: 'Tax and invoicing',
    path: 'admin/invoicing',
    place: 'admin',
    roles: ADMINS,
    admin: { group: 'Company', description: 'Rate, terms, seller and bill-to', icon: Percent },
    load: async () => (await import('../../modules/invoices/screens/BillingScreen')).BillingScreen,
  }),
];
