import type { Route, Tab } from '../route';
import { APPROVAL_ROUTES } from './approvals';
import { CAMPAIGN_ROUTES } from './campaigns';
import { COMPANY_ROUTES } from './company';
import { FULFILMENT_ROUTES } from './fulfilment';
import { PAYMENT_ROUTES } from './payments';
import { PERSONALISATION_ROUTES } from './personalisation';
import { RECORD_ROUTES } from './records';
import { REPORT_ROUTES } from './reports';
import { SPREADSHEET_ROUTES } from './spreadsheets';
import { STOREFRONT_ROUTES } from './storefront';
import { TEMPLATE_ROUTES } from './templates';

/** Every screen behind sign-in, and who sees it. */
export const ROUTES: Route[] = [
  ...STOREFRONT_ROUTES,
  ...FULFILMENT_ROUTES,
  ...CAMPAIGN_ROUTES,
  ...APPROVAL_ROUTES,
  ...COMPANY_ROUTES,
  ...RECORD_ROUTES,
  ...SPREADSHEET_ROUTES,
  ...PAYMENT_ROUTES,
  ...TEMPLATE_ROUTES,
  ...PERSONALISATION_ROUTES,
  ...REPORT_ROUTES,
];

export function routesAt(place: Route['place']): Route[] {
  return ROUTES.filter(route => route.place === place);
}

export function rootOf(tab: Tab): Route | undefined {
  return routesAt(tab)[0];
}
