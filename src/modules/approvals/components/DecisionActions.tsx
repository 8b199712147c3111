import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { decideApprovalCall, type ApprovalAction } from '../../../../domain/approvals/contracts';
import type { Order } from '../../../../domain/orders/order';
import { useCall } from '../../../common/hooks/useCall';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  Button,
  Column,
  FormDialog,
  IconButton,
  Notice,
  OfflineNotice,
  Row,
  TextField,
} from '../../../common/ui';

type Decision = ApprovalAction['decision'];

interface CommentProps {
  order: Order;
  decision: Decision;
  onDone: () => void;
  onClose: () => void;
}

function CommentDialog({ order, decision, onDone, onClose }: CommentProps): ReactElement {
  const initial = { orderId: order.id, step: order.approvalStep, decision, comment: '' };
  const form = useCallForm(decideApprovalCall, initial, onDone);
  const verb = decision === 'reject' ? 'Reject' : 'Approve';
  return (
    <FormDialog
      title={`${verb} order ${order.number}`}
      form={form}
      submitLabel={`${verb} order`}
      destructive={decision === 'reject'}
      onClose={onClose}
    >
      <TextField
        label="Comment"
        hint={`${order.userName} will see this.`}
        multiline
        autoFocus
        {...form.bind('comment')}
      />
    </FormDialog>
  );
}

export function DecisionActions({
  order,
  onDecided,
}: {
  order: Order;
  onDecided: () => void;
}): ReactElement {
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
      <Row>
        <Button
          label="Reject"
          look="outline"
          grow
          online
          disabled={approval.pending}
          onPress={() => setCommenting('reject')}
        />
        <Button
          label="Approve"
          icon={Check}
          grow
          online
          pending={approval.pending}
          onPress={approve}
        />
        <IconButton
          label="Add a comment and approve"
          icon={MessageSquare}
          look="soft"
          onPress={() => setCommenting('approve')}
        />
      </Row>
      {commenting && (
        <CommentDialog
          order={order}
          decision={commenting}
          onDone={() => finish(commenting)}
          onClose={() => setCommenting(null)}
        />
      )}
    </Column>
  );
}
