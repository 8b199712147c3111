import type { Route } from '../route';

export const FULFILMENT_ROUTES: Route[] = [];
