import type { Route } from '../route';

export const PAYMENT_ROUTES: Route[] = [];
