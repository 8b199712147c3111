import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import {
  saveApprovalSettingsCall,
  type ApprovalSettings,
} from '../../../../domain/approvals/overdue';
import type { Order } from '../../../../domain/orders/order';
import { countOf } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  Button,
  FormDialog,
  NumberField,
  Page,
  PagedList,
  Panel,
  StateMessage,
} from '../../../common/ui';
import { OpenTopUpRequests } from '../../budgets/components/OpenTopUpRequests';
import { PendingStepRow } from '../components/PendingStepRow';
import { ReassignDialog } from '../components/ReassignDialog';
import { useApprovalSettings, useEveryPendingOrder } from '../hooks/useApprovals';

function OverdueDialog({
  settings,
  onClose,
}: {
  settings: ApprovalSettings;
  onClose: () => void;
}): ReactElement {
  const form = useCallForm(saveApprovalSettingsCall, settings, onClose);
  return (
    <FormDialog title="When is a step overdue?" form={form} onClose={onClose}>
      <NumberField
        label="Days"
        hint="Calendar days at one step. Overdue steps show on every admin’s Home."
        {...form.bind('overdueAfterDays')}
      />
    </FormDialog>
  );
}

export function WaitingScreen(): ReactElement {
  const settings = useApprovalSettings().data;
  const list = useEveryPendingOrder();
  const [editing, setEditing] = useState(false);
  const [reassigning, setReassigning] = useState<Order | null>(null);
  return (
    <Page
      back
      title="Waiting for a decision"
      actions={
        settings && (
          <Button
            label={`Overdue after ${countOf(settings.overdueAfterDays, 'day')}`}
            icon={Clock}
            look="outline"
            online
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <OpenTopUpRequests />
      <Panel grow title="Pending orders">
        <PagedList
          list={list}
          rowHeight={76}
          empty={
            <StateMessage
              icon={CircleCheck}
              title="No orders are waiting"
              advice="Every pending order is listed here, with who holds it."
            />
          }
        >
          {order => (
            <PendingStepRow
              order={order}
              overdueAfterDays={settings?.overdueAfterDays ?? Infinity}
              onReassign={setReassigning}
            />
          )}
        </PagedList>
      </Panel>
      {editing && settings && (
        <OverdueDialog settings={settings} onClose={() => setEditing(false)} />
      )}
      {reassigning && <ReassignDialog order={reassigning} onClose={() => setReassigning(null)} />}
    </Page>
  );
}
