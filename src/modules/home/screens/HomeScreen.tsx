import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useNow } from '../../../common/hooks/useNow';
import { Loaded, Page, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { ApprovalsOnHome } from '../../approvals/components/ApprovalsOnHome';
import { BudgetBanner } from '../../budgets/components/BudgetBanner';
import { OpenProblems } from '../../deliveries/components/OpenProblems';
import { useDepartment } from '../../departments/hooks/useDepartments';
import { StoppedJobsNotice } from '../../jobs/components/StoppedJobsNotice';
import { useLocation } from '../../locations/hooks/useLocations';
import { useLatestOrders } from '../../orders/hooks/useOrders';
import { OrganisationMark } from '../../organisation/components/OrganisationMark';
import { SetupChecklist } from '../../organisation/components/SetupChecklist';
import { ComingToStore } from '../../rollout/components/ComingToStore';
import { OpenStockAlerts } from '../../stock/components/OpenStockAlerts';
import { HomeTiles } from '../components/HomeTiles';
import { OrderAgain } from '../components/OrderAgain';
import { RecentOrders } from '../components/RecentOrders';

function greetingAt(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactElement {
  const { user, organisation } = useMembership();
  const isAdmin = user.role === 'admin';
  const { wide, narrow } = useLayout();
  const department = useDepartment(user.departmentId).data;
  const location = useLocation(user.locationId).data;
  return (
    <Page
      scrolls
      title={greetingAt(new Date(useNow()).getHours())}
      subtitle={dotted(
        user.displayName,
        department?.name,
        location?.name !== department?.name && location?.name,
      )}
      actions={
        !wide && (
          <View style={!narrow && styles.mark}>
            <OrganisationMark brand={organisation} logoOnly={narrow} />
          </View>
        )
      }
    >
      {user.departmentId !== null && <BudgetBanner departmentId={user.departmentId} />}
      {isAdmin && <StoppedJobsNotice />}
      {isAdmin && <SetupChecklist />}
      <HomeTiles />
      <ApprovalsOnHome />
      {isAdmin && <OpenProblems />}
      <ComingToStore />
      {isAdmin && <OpenStockAlerts />}
      <Loaded from={useLatestOrders(5)} skeleton={{ rows: 1, columns: 2, height: 400 }}>
        {orders => (
          <Row wrap gap="md" align="stretch">
            <RecentOrders orders={orders} />
            <OrderAgain orders={orders} />
          </Row>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ mark: { width: 210 } });
