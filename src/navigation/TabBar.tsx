import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../common/hooks/useLayout';
import { useSoftKeyboard } from '../common/hooks/useSoftKeyboard';
import { Scroller } from '../common/ui';
import { useApprovalsDuty } from '../modules/approvals/hooks/useApprovals';
import { OrganisationMark } from '../modules/organisation/components/OrganisationMark';
import { useMembership } from '../stores/membership';
import { makeStyles, space } from '../theme';
import type { Tab } from './route';
import { CartLink, TabLink } from './TabLinks';
import { TABS, type TabSpec } from './tabs';

/** On a phone the bar has no room for these, and Home's tiles lead to them. */
const LEFT_TO_HOME: Tab[] = ['invoices', 'reports', 'admin'];

const SIDEBAR_WIDTH = 211;
/** The part of the sidebar that grows with the text. */
const LABEL_WIDTH = 90;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { wide, narrow, textScale } = useLayout();
  const typing = useSoftKeyboard();
  const { user, organisation } = useMembership();
  const duty = useApprovalsDuty();

  const showing = state.routes[state.index]?.name as Tab;
  const isLeftToHome = (tab: Tab): boolean => narrow && LEFT_TO_HOME.includes(tab);
  const isShown = ({ tab, root }: TabSpec): boolean =>
    (root.roles?.includes(user.role) ?? true) &&
    (tab !== 'approvals' || duty.approves) &&
    !isLeftToHome(tab);

  const buttons = TABS.filter(isShown).map(spec => (
    <TabLink
      key={spec.tab}
      spec={spec}
      navigation={navigation}
      label={spec.tab === 'account' && wide ? user.displayName : spec.root.title}
      current={spec.tab === (isLeftToHome(showing) ? 'home' : showing)}
      count={spec.tab === 'approvals' ? duty.waiting : 0}
    />
  ));
  const account = buttons.pop();
  const cart = <CartLink navigation={navigation} />;

  const { bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
  if (!wide) {
    if (typing) return null;
    return (
      <View
        role="navigation"
        style={[styles.bottomBar, { paddingBottom, paddingLeft, paddingRight }]}
      >
        {buttons}
        {cart}
        {account}
      </View>
    );
  }
  const width = SIDEBAR_WIDTH + LABEL_WIDTH * (textScale - 1);
  return (
    <View role="navigation" style={[styles.sidebar, { paddingBottom, paddingLeft }]}>
      <Scroller contentContainerStyle={[styles.sidebarContent, { width }]}>
        <View style={styles.brand}>
          <OrganisationMark brand={organisation} />
        </View>
        {buttons}
        <View style={styles.gap} />
        {cart}
        {account}
      </Scroller>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.card,
  },
  sidebar: {
    borderRightWidth: 1,
    borderRightColor: theme.border,
    backgroundColor: theme.card,
  },
  sidebarContent: { flexGrow: 1, gap: 2, padding: space.ms },
  brand: { padding: space.sm, paddingRight: 0, paddingBottom: 20 },
  gap: { flexGrow: 1 },
}));
