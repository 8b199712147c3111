import type { ReactElement } from 'react';
import type { Activity } from '../../../../domain/activity/activity';
import { holderName } from '../../../../domain/approvals/holder';
import { ADMINS_NAME } from '../../../../domain/approvals/route';
import type { Order } from '../../../../domain/orders/order';
import {
  ORDER_STATUS_NAMES,
  ORDER_STATUSES,
  SPENDING_STATUSES,
} from '../../../../domain/orders/status';
import { dotted } from '../../../../domain/words';
import { useOnline } from '../../../common/api/connection';
import { Loaded } from '../../../common/ui';
import { useHoldsStep } from '../../approvals/hooks/useApprovals';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { useTimeline } from '../hooks/useOrders';
import { TimelineRail, type Milestone } from './TimelineRail';

const SETBACKS: Activity['type'][] = [
  'order.rejected',
  'order.cancelled',
  'order.problemReported',
  'payment.declined',
  'payment.unused',
  'payment.needed',
  'payment.refundRefused',
];
/** What follows each of the spending statuses. */
const STAGES = ['Production', 'Dispatch', 'Delivery'];

function stepsAhead(order: Order, mine: boolean): Milestone[] {
  const { approvalChain, approvalStep, userId } = order;
  return approvalChain.flatMap(({ approverId, approverName, outcome }, step): Milestone[] => {
    const caption = `Step ${step + 1} of ${approvalChain.length}`;
    if (step === approvalStep) {
      const title = mine ? 'Your approval' : `Waiting for ${holderName(order)}`;
      return [{ state: 'current', title, caption }];
    }
    const isOrderers = approverId === userId;
    if (outcome || (isOrderers && step < approvalChain.length - 1)) return [];
    return [{ state: 'ahead', title: isOrderers ? ADMINS_NAME : approverName, caption }];
  });
}

function milestonesAhead(order: Order, mine: boolean): Milestone[] {
  if (order.status === 'pendingApproval') return stepsAhead(order, mine);
  const reached = SPENDING_STATUSES.indexOf(order.status);
  return reached < 0 ? [] : STAGES.slice(reached).map(title => ({ state: 'ahead', title }));
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const holdsStep = useHoldsStep();
  const when = useInstantWords();
  const passed = ({ type, title, detail, actorId, actorName, at }: Activity): Milestone => ({
    state: SETBACKS.includes(type) ? 'stopped' : 'done',
    title,
    detail,
    caption: dotted(actorId && actorName, when(at)),
  });
  // The order itself knows when it entered each state, for when its records are not at hand.
  const statesReached = ORDER_STATUSES.flatMap((status): Milestone[] => {
    const at = order.statusAt[status];
    if (at === undefined) return [];
    const caption = when(at);
    const state = SETBACKS.includes(`order.${status}`) ? 'stopped' : 'done';
    return [{ state, title: ORDER_STATUS_NAMES[status], caption }];
  });
  const { data, error, refetch } = useTimeline(order);
  const online = useOnline();
  return (
    <Loaded
      from={{ data: data ?? (online ? undefined : []), error, refetch }}
      skeleton={{ rows: 3, height: 40 }}
    >
      {timeline => (
        <TimelineRail
          milestones={[
            ...timeline.filter(({ type }) => type !== 'order.awaitingDecision').map(passed),
            ...(timeline.length === 0 ? statesReached : []),
            ...milestonesAhead(order, holdsStep(order)),
          ]}
        />
      )}
    </Loaded>
  );
}
