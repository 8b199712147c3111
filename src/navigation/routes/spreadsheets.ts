import type { Route } from '../route';

export const SPREADSHEET_ROUTES: Route[] = [];
