import type { decideApprovalCall } from '../../../domain/approvals/contracts';
import { holdsCurrentStep } from '../../../domain/approvals/holder';
import { withOutcome } from '../../../domain/approvals/route';
import type { ParsedInputOf } from '../../../domain/calls/contract';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { canReadOrder, type Order } from '../../../domain/orders/order';
import { requireMove } from '../../../domain/orders/status';
import type { User } from '../../../domain/users/user';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { decideOnOrder } from '../orders/decideOnOrder';
import { recordOnOrder, writeOrder } from '../orders/orderStore';
import { approveOrder, readApprovalFacts } from './approveOrder';
import { awaitDecision, readRoute } from './routing';

type Decision = ParsedInputOf<typeof decideApprovalCall>;

function requireHolder(user: User, order: Order, step: number): void {
  if (!canReadOrder(user, order)) throw noAccess();
  requireMove(order, 'decide');
  if (step !== order.approvalStep) {
    throw new Refusal('stale', `Order ${order.number} is at another step of its approval`);
  }
  if (order.userId === user.id) throw new Refusal('noAccess', 'You cannot decide your own order');
  if (!holdsCurrentStep(user, order)) {
    throw new Refusal('noAccess', `Order ${order.number} is waiting for someone else`);
  }
}

function recordDecision(work: Work, user: User, order: Order, decision: Decision): void {
  const action = work.org.approvalActions.doc(`${order.id}-${decision.step}`);
  work.tx.create(action, {
    ...decision,
    id: action.id,
    approverId: user.id,
    approverName: user.displayName,
    at: work.now,
  });
  const rejected = decision.decision === 'reject';
  recordOnOrder(work, order, {
    type: rejected ? 'order.rejected' : 'order.stepApproved',
    title: rejected ? 'Rejected' : 'Approved',
    detail: decision.comment,
    refId: action.id,
  });
}

export const decideApproval: Handler<typeof decideApprovalCall> = (call, decision) =>
  decideOnOrder(call, decision.orderId, async (work, before) => {
    const { user } = call;
    requireHolder(user, before, decision.step);
    const outcome = decision.decision === 'reject' ? 'rejected' : 'approved';
    const approvalChain = withOutcome(before.approvalChain, decision.step, outcome, user.id);
    const order = { ...before, approvalChain };

    if (outcome === 'rejected') {
      recordDecision(work, user, order, decision);
      return writeOrder(work, before, { ...order, status: 'rejected', holder: null });
    }

    const route = await readRoute(work, order);
    if (route.kind === 'waiting') {
      recordDecision(work, user, order, decision);
      return writeOrder(work, before, awaitDecision(work, order, route));
    }

    const facts = await readApprovalFacts(work, order);
    recordDecision(work, user, order, decision);
    const approved = approveOrder(work, { ...order, approvalChain: route.chain }, facts);
    return writeOrder(work, before, approved);
  });
