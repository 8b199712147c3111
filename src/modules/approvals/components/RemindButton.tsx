import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { holderName } from '../../../../domain/approvals/holder';
import { remindApproverCall } from '../../../../domain/approvals/overdue';
import type { Order } from '../../../../domain/orders/order';
import { useCall } from '../../../common/hooks/useCall';
import { announce, Button, FieldError } from '../../../common/ui';
import { useToday } from '../../../stores/membership';

export function RemindButton({ order }: { order: Order }): ReactElement {
  const sent = order.remindedDay === useToday();
  const reminder = useCall(remindApproverCall, {
    onDone: () => announce(`${holderName(order)} was reminded`),
  });
  return (
    <>
      <Button
        label={sent ? 'Reminded today' : 'Send reminder'}
        icon={Bell}
        look="outline"
        grow
        online
        disabled={sent}
        pending={reminder.pending}
        onPress={() => reminder.send({ orderId: order.id })}
      />
      <FieldError message={reminder.refusal?.message} />
    </>
  );
}
