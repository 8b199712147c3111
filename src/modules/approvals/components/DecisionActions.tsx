import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { decideApprovalCall, type ApprovalAction } from '../../../../domain/approvals/contracts';
import type { Order } from '../../../../domain/orders/order';
import { useCall } from '../../../common/hooks/useCall';
import { useLayout } from '../../../common/hooks/useLayout';
import { announce, Button, Column, Notice, OfflineNotice, Row } from '../../../common/ui';
import { DecisionDialog } from './DecisionDialog';

type Decision = ApprovalAction['decision'];

export function DecisionActions({
  order,
  onDecided,
}: {
  order: Order;
  onDecided: () => void;
}): ReactElement {
  const { narrow } = useLayout();
  const [commenting, setCommenting] = useState<Decision | null>(null);
  const finish = (decision: Decision): void => {
    announce(`You ${decision === 'reject' ? 'rejected' : 'approved'} order ${order.number}`);
    setCommenting(null);
    onDecided();
  };
  const approval = useCall(decideApprovalCall, { onDone: () => finish('approve') });
  const approve = (): void =>
    approval.send({
      orderId: order.id,
      step: order.approvalStep,
      decision: 'approve',
      comment: '',
    });

  return (
    <Column gap="ms">
      <Notice mood="danger" message={approval.refusal?.message} />
      <OfflineNotice />
      <Row wrap gap={narrow ? 'sm' : 'ms'}>
        <Button
          label="Reject"
          look="outline"
          online
          disabled={approval.pending}
          onPress={() => setCommenting('reject')}
        />
        <Button
          label="Adjust"
          look="outline"
          online
          disabled={approval.pending}
          onPress={() => setCommenting('approve')}
        />
        <Button
          label="Approve"
          icon={narrow ? undefined : Check}
          grow
          online
          pending={approval.pending}
          onPress={approve}
        />
      </Row>
      {commenting && (
        <DecisionDialog
          order={order}
          decision={commenting}
          onDone={() => finish(commenting)}
          onClose={() => setCommenting(null)}
        />
      )}
    </Column>
  );
}
