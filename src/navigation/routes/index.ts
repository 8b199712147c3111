import type { Route, Tab } from '../route';
import { STOREFRONT_ROUTES } from './storefront';

/** Every screen behind sign-in, and who sees it. */
export const ROUTES: Route[] = [...STOREFRONT_ROUTES];

export function routesAt(place: Route['place']): Route[] {
  return ROUTES.filter(route => route.place === place);
}

export function rootOf(tab: Tab): Route | undefined {
  return routesAt(tab)[0];
}
