import type { Route } from '../route';

export const APPROVAL_ROUTES: Route[] = [];
