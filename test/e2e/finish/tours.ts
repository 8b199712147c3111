import { STARTER_IDS } from '../../../domain/templates/starterIds';
import type { WordyCompany } from './wordyCompany';

export interface Visit {
  route: string;
  /** For a route's second visit. */
  name?: string;
  path: string | ((made: WordyCompany) => string);
  /** Words that show once its data has come. */
  shows: string | RegExp;
  /** Chips that each change what the screen shows. */
  chips?: string[];
  /** Buttons that each open a dialog. */
  dialogs?: string[];
}

const visit = (
  route: string,
  path: Visit['path'],
  shows: Visit['shows'],
  more: Partial<Visit> = {},
): Visit => ({ route, path, shows, ...more });

const BANNER = 'Autumn and winter';
const CARD = 'Business card';
const ORDERER = 'Maximiliana';
const DEPARTMENT = 'Highlands';
const STORE = 'Llanfair';

export const SIGNED_OUT_TOUR = [
  visit('SignIn', '/sign-in', 'Password'),
  visit('ForgotPassword', '/forgot-password', 'Send me a link'),
];

/** An admin who is also an approver sees every screen. */
export const TOURS: Record<string, Visit[]> = {
  shopping: [
    visit('Home', '/', BANNER),
    visit('Catalog', '/catalog', BANNER),
    visit('Item', ({ banner }) => `/catalog/${banner.id}`, 'heavy vinyl'),
    visit('Item', ({ card }) => `/catalog/${card.id}`, 'Phone', { name: 'Personalise' }),
    visit('Cart', '/cart', 'Subtotal'),
    visit('Profile', '/account', DEPARTMENT, { dialogs: ['Change password'] }),
    visit(
      'SetPassword',
      ({ passwordLink }) => new URL(passwordLink).pathname,
      'Set password and sign in',
    ),
  ],
  orders: [
    visit('Approvals', '/approvals', ORDERER),
    visit('Approvals', ({ pending }) => `/approvals/${pending.id}`, BANNER, {
      name: 'Decision',
      dialogs: ['Reject'],
    }),
    visit('Orders', '/orders', ORDERER, { dialogs: ['Filters'] }),
    visit('Order', ({ shipped }) => `/home/order/${shipped.id}`, 'ten cartons', {
      dialogs: ['Answer'],
    }),
    visit('Proof', ({ shipped }) => `/orders/proofs/${shipped.id}/${shipped.lines[1].id}`, CARD),
    visit('Waiting', '/admin/waiting', DEPARTMENT),
  ],
  fulfilment: [
    visit('Shipments', '/admin/shipments?queue=inProduction', STORE),
    visit('Slip', ({ inProduction }) => `/admin/shipments/${inProduction.number}`, BANNER, {
      dialogs: ['Add shipment'],
    }),
  ],
  money: [
    visit('Invoices', '/invoices', 'INV-'),
    visit('Invoice', ({ invoice }) => `/home/invoice/${invoice.id}`, BANNER, {
      dialogs: ['Record payment'],
    }),
    visit('CostCentres', '/admin/cost-centres', 'Seasonal retail'),
    visit('Billing', '/admin/invoicing', 'Seller', { dialogs: ['Edit'] }),
  ],
  campaigns: [
    visit('Campaigns', '/admin/campaigns', 'Midwinter', { dialogs: ['New campaign'] }),
    visit('CampaignDraft', ({ campaign }) => `/admin/campaigns/${campaign.draftId}`, STORE, {
      chips: ['Stores', 'Items'],
    }),
    visit('CampaignOrder', ({ campaign }) => `/admin/campaigns/orders/${campaign.orderId}`, STORE),
    visit('Allocation', ({ campaign }) => `/orders/allocation/${campaign.orderId}`, STORE),
  ],
  reports: [
    visit('Reports', '/reports', BANNER, { chips: ['Tracking', 'Budgets', 'Stock', 'Activity'] }),
    visit('UsageTable', '/reports/usage', BANNER),
    visit('OrdersBehind', '/reports/orders', '1001'),
  ],
  company: [
    visit('Admin', '/admin', 'Budgets and approval chains'),
    visit('Settings', '/admin/settings', 'Currency', {
      dialogs: ['Edit branding', 'Edit settings'],
    }),
    visit('Users', '/admin/users', ORDERER, { dialogs: [ORDERER] }),
    visit('Departments', '/admin/departments', DEPARTMENT, { dialogs: [DEPARTMENT] }),
    visit('Locations', '/admin/locations', STORE, { dialogs: ['GB-WLS'] }),
  ],
  catalog: [
    visit('Items', '/admin/items', BANNER, { dialogs: [BANNER] }),
    visit('Stock', '/admin/stock', BANNER),
    visit('Stock', ({ banner }) => `/admin/stock/${banner.id}`, 'Reserved', {
      name: 'Item stock',
      dialogs: ['Count'],
    }),
    visit('Spreadsheets', '/admin/spreadsheets', 'Locations'),
    visit('Import', '/admin/spreadsheets/items', 'Stock on the shelf'),
  ],
  artwork: [
    visit('Templates', '/admin/templates', CARD, { dialogs: ['New template'] }),
    visit('TemplateEditor', `/admin/templates/${STARTER_IDS.businessCard}`, 'Front'),
    visit('BrandKit', '/admin/brand-kit', 'Accent', { dialogs: ['Add swatch'] }),
    visit('DataLists', '/admin/data-lists', 'Add list', { dialogs: ['Add list'] }),
  ],
  records: [
    visit('EmailLog', '/admin/emails', 'Order confirmed'),
    visit('AuditLog', '/admin/audit', 'Seasonal retail'),
    visit('Jobs', '/admin/jobs', 'Failed'),
  ],
};

/** What differs from an admin's screens. */
export const ROLE_TOURS = {
  orderer: [
    visit('Home', '/', BANNER, { name: 'Home of an orderer' }),
    visit('Orders', ({ pending }) => `/orders/${pending.id}`, BANNER, {
      name: 'Own pending order',
      dialogs: ['Cancel order'],
    }),
    visit('Orders', ({ shipped }) => `/orders/${shipped.id}`, 'ten cartons', {
      name: 'Own shipped order',
      dialogs: ['Report a problem'],
    }),
    visit('Invoices', ({ invoice }) => `/invoices/${invoice.id}`, BANNER, {
      name: 'Own invoice',
      dialogs: ['Pay by card'],
    }),
    visit('Users', '/admin/users', 'No access', { name: 'No access' }),
  ],
  approver: [
    visit('Home', '/', '1 waiting', { name: 'Home of an approver' }),
    visit('Approvals', '/approvals', BANNER, {
      name: 'Own approvals',
      dialogs: ['Adjust', 'Name a delegate'],
    }),
  ],
};

export const FIRST_DAY_TOUR = [
  visit('Home', '/', 'No orders yet'),
  visit('Catalog', '/catalog', 'No items available to you'),
  visit('Cart', '/cart', 'Your cart is empty'),
  visit('Approvals', '/approvals', 'Nothing to approve'),
  visit('Orders', '/orders', 'No orders yet'),
  visit('Invoices', '/invoices', 'No invoices'),
  visit('Reports', '/reports', 'No orders in these dates'),
  visit('Departments', '/admin/departments', 'No departments yet'),
].map(each => ({ ...each, name: `Empty ${each.route}` }));
