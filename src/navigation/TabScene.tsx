import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Column } from '../common/ui';
import type { Tab } from './route';

/** In a browser the other tabs lie under the one showing, where the Tab key would reach them. */
export function TabScene({ tab, children }: { tab: Tab; children: ReactNode }): ReactElement {
  const covered = useNavigationState(({ routes, index }) => routes[index]?.name !== tab);
  return (
    <Column grow gap="none" {...(Platform.OS === 'web' && { inert: covered })}>
      {children}
    </Column>
  );
}
