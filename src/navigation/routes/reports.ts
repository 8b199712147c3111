import type { Route } from '../route';

declare global {
  interface ScreenParams {
    Reports: object;
  }
}

export const REPORT_ROUTES: Route[] = [];
