import type { Route } from '../route';

export const TEMPLATE_ROUTES: Route[] = [];
