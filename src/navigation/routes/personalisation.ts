import type { Route } from '../route';

export const PERSONALISATION_ROUTES: Route[] = [];
