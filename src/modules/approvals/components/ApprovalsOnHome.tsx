import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Order } from '../../../../domain/orders/order';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Panel } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { OpenTopUpRequests } from '../../budgets/components/OpenTopUpRequests';
import { TopUpNews } from '../../budgets/components/TopUpNews';
import { useApprovalSettings, useDaysAtStep, useEveryPendingOrder } from '../hooks/useApprovals';
import { PendingStepRow } from './PendingStepRow';
import { ReassignDialog } from './ReassignDialog';

const SHOWN = 3;

function OverdueApprovals(): ReactElement {
  const { open } = useScreens();
  const daysAtStep = useDaysAtStep();
  const limit = useApprovalSettings().data?.overdueAfterDays ?? Infinity;
  const overdue =
    useEveryPendingOrder().pages.data?.rows.filter(order => daysAtStep(order) >= limit) ?? [];
  const [reassigning, setReassigning] = useState<Order | null>(null);
  return (
    <>
      {overdue.length > 0 && (
        <Panel title="Overdue approvals">
          <View>
            {overdue.slice(0, SHOWN).map(order => (
              <PendingStepRow
                key={order.id}
                order={order}
                overdueAfterDays={limit}
                onReassign={setReassigning}
              />
            ))}
          </View>
          {overdue.length > SHOWN && (
            <Button label="See all" look="soft" small onPress={() => open('Waiting')} />
          )}
        </Panel>
      )}
      {reassigning && <ReassignDialog order={reassigning} onClose={() => setReassigning(null)} />}
    </>
  );
}

/** What is holding orders up, for the people who can do something about it. */
export function ApprovalsOnHome(): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  return (
    <>
      <TopUpNews />
      {isAdmin && <OverdueApprovals />}
      {isAdmin && <OpenTopUpRequests />}
    </>
  );
}
