import type { ComponentType } from 'react';
import type { Role } from '../../domain/users/user';
import type { AdminEntry, ScreenName } from '../common/hooks/useScreens';
import { loadedOnDemand, type OnDemand } from './loadedOnDemand';

export type Tab =
  'home' | 'catalog' | 'approvals' | 'orders' | 'invoices' | 'reports' | 'admin' | 'account';

export interface Route {
  name: ScreenName;
  title: string;
  /** Its address in a browser, and after `cropmark://`. */
  path: string;
  /**
   * The tab whose stack holds it, where the first listed is the tab's own screen. `anyTab` opens
   * on top of whichever tab is showing, and `overTabs` covers them all.
   */
  place: Tab | 'anyTab' | 'overTabs' | 'signedOut';
  /** Everyone, unless listed. Others get "No access". */
  roles?: readonly Role[];
  admin?: AdminEntry;
  /** Over the tabs, it hides them, so that the keyboard cannot reach what it covers. */
  opaque?: boolean;
  Screen: OnDemand<object>;
}

/** A screen's code is loaded when it is first opened. */
export function route<Name extends ScreenName>(
  name: Name,
  {
    load,
    ...rest
  }: Omit<Route, 'name' | 'Screen'> & {
    load: () => Promise<ComponentType<ScreenParams[Name]>>;
  },
): Route {
  const Screen = loadedOnDemand(load as () => Promise<ComponentType<object>>);
  return { name, Screen, ...rest };
}
