import { useNavigation, useRoute } from '@react-navigation/native';
import { Suspense, useMemo, type ReactElement } from 'react';
import { useLayout } from '../common/hooks/useLayout';
import { ScreensContext } from '../common/hooks/useScreens';
import { NoAccess, Page, Skeleton } from '../common/ui';
import { Recovery } from '../common/ui/Recovery';
import { useMembership } from '../stores/membership';
import { memberScreens, type StackNavigation } from './memberScreens';
import type { Route, Tab } from './route';
import { rootOf } from './routes';

/** Loads a screen, checks who may see it, and gives it its parameters and its ways on. */
export function ScreenHost({ route, tab }: { route: Route; tab: Tab | null }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { params } = useRoute();
  const { wide } = useLayout();
  const { user } = useMembership();
  const screens = useMemo(
    () => memberScreens({ navigation, route, params, tab, wide }),
    [navigation, route, params, tab, wide],
  );
  const { Screen, title, roles } = route;
  const inItsPlace = (content: ReactElement): ReactElement => (
    <Page title={title} back={!tab || route !== rootOf(tab)} scrolls>
      {content}
    </Page>
  );
  const loading = tab && inItsPlace(<Skeleton rows={3} height={120} />);

  return (
    <ScreensContext value={screens}>
      {roles && !roles.includes(user.role) ? (
        inItsPlace(<NoAccess />)
      ) : (
        <Recovery frame={inItsPlace} subject={params}>
          <Suspense fallback={loading}>
            <Screen {...params} whileLoading={loading} />
          </Suspense>
        </Recovery>
      )}
    </ScreensContext>
  );
}
