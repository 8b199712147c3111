import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { dotted } from '../../domain/words';
import { useBrandingStore } from '../stores/brandingStore';
import { useTheme } from '../theme';
import type { Route } from './route';

export type Links = Pick<LinkingOptions<ParamListBase>, 'config' | 'getStateFromPath'>;

export function pathsOf(routes: Route[], prefix = ''): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, prefix + path]));
}

interface Props {
  links: Links;
  initialState?: InitialState;
  children: ReactNode;
}

/** A tablet reports its launch link for as long as the app runs, to whoever signs in next. */
let launchLinkUsed = false;

export function Container({ links, initialState, children }: Props): ReactElement {
  const [launch] = useState(launchLinkUsed ? { getInitialURL: () => null } : {});
  useEffect(() => {
    launchLinkUsed = true;
  }, []);
  const { page, card, text, border } = useTheme();
  const brandName = useBrandingStore(brand => brand.name);
  const colors = { ...DefaultTheme.colors, background: page, card, text, border };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      linking={{ prefixes: ['cropmark://'], ...links, ...launch }}
      initialState={initialState}
      documentTitle={{ formatter: options => dotted(options?.title as string, brandName) }}
    >
      {children}
    </NavigationContainer>
  );
}
