import type { Route } from '../route';

export const CAMPAIGN_ROUTES: Route[] = [];
