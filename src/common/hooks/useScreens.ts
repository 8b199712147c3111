import { createContext, use } from 'react';
import type { IconType } from '../ui/IconTile';

declare global {
  /** Each screen's parameters, which are also its props. Declared beside its route. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface ScreenParams {}
}

export type ScreenName = keyof ScreenParams;

type Target = {
  [Name in ScreenName]: object extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export const ADMIN_GROUPS = ['Orders', 'Catalog', 'Company', 'Records'] as const;

/** How a screen is listed under Admin. */
export interface AdminEntry {
  group: (typeof ADMIN_GROUPS)[number];
  description: string;
  icon: IconType;
}

export interface Screens {
  open: (...target: Target) => void;
  /** Shows this screen with other parameters: in place when wide, and pushed otherwise. */
  select: (params: object) => void;
  /** Changes this screen's parameters, and so its address, in place. */
  setParams: (params: object) => void;
  back: () => void;
  adminEntries: (AdminEntry & { title: string; open: () => void })[];
}

export const ScreensContext = createContext<Screens | null>(null);

/** The way from one screen to another, without knowing which tab holds it. */
export function useScreens(): Screens {
  const screens = use(ScreensContext);
  if (!screens) throw new Error('useScreens is for components inside a screen');
  return screens;
}
