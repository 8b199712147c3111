import CheckCheck from 'lucide-react-native/icons/check-check';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { decideApprovalCall } from '../../../../domain/approvals/contracts';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { countOf, dotted } from '../../../../domain/words';
import type { Task } from '../../../common/hooks/useCallEach';
import { BatchDialog, Button, Dialog, ListRow, Row, TickBox } from '../../../common/ui';
import { BudgetEffectMark } from './BudgetEffect';

function approvalOf(order: Order): Task<typeof decideApprovalCall> {
  return {
    id: order.id,
    title: dotted(`Order ${order.number}`, formatAmount(order.total, order.currency)),
    subtitle: dotted(order.userName, order.departmentName),
    input: { orderId: order.id, step: order.approvalStep, decision: 'approve', comment: '' },
  };
}

function ChooseOrders({ orders, onClose }: { orders: Order[]; onClose: () => void }): ReactElement {
  const [ticked, setTicked] = useState<string[]>([]);
  const [confirming, setConfirming] = useState(false);
  const chosen = orders.filter(order => ticked.includes(order.id));
  const label = `Approve ${countOf(chosen.length, 'order')}`;
  return (
    <Dialog
      title="Choose orders to approve"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Select all"
            look="outline"
            onPress={() => setTicked(orders.map(order => order.id))}
          />
          <Button
            label="Continue"
            grow
            disabled={chosen.length === 0}
            onPress={() => setConfirming(true)}
          />
        </Row>
      }
    >
      <View>
        {orders.map(order => {
          const { id, title, subtitle } = approvalOf(order);
          const box = (
            <TickBox
              label={`Order ${order.number}`}
              value={ticked.includes(id)}
              onChange={() => setTicked(xor(ticked, [id]))}
            />
          );
          return (
            <ListRow
              key={id}
              title={title}
              subtitle={subtitle}
              before={box}
              after={<BudgetEffectMark order={order} />}
            />
          );
        })}
      </View>
      {confirming && (
        <BatchDialog
          title={label}
          submitLabel={label}
          contract={decideApprovalCall}
          tasks={chosen.map(approvalOf)}
          describe={({ status }) =>
            status === 'approved' ? 'Approved' : 'Sent to the next approver'
          }
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}

export function ApproveSeveral({ orders }: { orders: Order[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      {orders.length > 1 && (
        <Button
          label="Select several"
          icon={CheckCheck}
          look="outline"
          online
          onPress={() => setOpen(true)}
        />
      )}
      {open && <ChooseOrders orders={orders} onClose={() => setOpen(false)} />}
    </>
  );
}
