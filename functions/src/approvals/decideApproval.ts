import type { decideApprovalCall } from '../../../domain/approvals/contracts';
import { coveredBy, type Delegation } from '../../../domain/approvals/delegation';
import { holdsCurrentStep, requireAtStep } from '../../../domain/approvals/holder';
import { withOutcome } from '../../../domain/approvals/route';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { canReadOrder, type Order } from '../../../domain/orders/order';
import type { User } from '../../../domain/users/user';
import type { Handler } from '../common/feature';
import type { Work } from '../common/work';
import { decideOnOrder } from '../orders/decideOnOrder';
import { recordOnOrder, writeOrder } from '../orders/orderStore';
import { approveOrder, readApprovalFacts } from './approveOrder';
import { readHoldersDelegation } from './delegations';
import { readLowering } from './lowerOrder';
import { awaitDecision, readRoute } from './routing';

/** Gives the delegation that the user decides under, if the step is not their own. */
async function requireHolder(
  { tx, org, now }: Work,
  user: User,
  order: Order,
  step: number,
): Promise<Delegation | undefined> {
  const delegations = order.holder === user.id ? [] : await readHoldersDelegation(tx, org, order);
  const covering = coveredBy(user.id, delegations, now);
  if (!canReadOrder(user, order) && covering.length === 0) throw noAccess();
  requireAtStep(order, step);
  if (order.userId === user.id) throw new Refusal('noAccess', 'You cannot decide your own order');
  if (!holdsCurrentStep(user, order, covering)) {
    throw new Refusal('noAccess', `Order ${order.number} is waiting for someone else`);
  }
  return covering[0];
}

/** Reads what an approved step leads to, and gives the function that takes the order there. */
async function readNextMove(work: Work, order: Order): Promise<() => Order> {
  const route = await readRoute(work, order);
  if (route.kind === 'waiting') return () => awaitDecision(work, order, route);
  const facts = await readApprovalFacts(work, order);
  return () => approveOrder(work, { ...order, approvalChain: route.chain }, facts);
}

export const decideApproval: Handler<typeof decideApprovalCall> = (call, input) =>
  decideOnOrder(call, input.orderId, async (work, before) => {
    const { user } = call;
    const { orderId, step, decision, comment } = input;
    const rejected = decision === 'reject';
    const delegation = await requireHolder(work, user, before, step);
    const lowering = await readLowering(
      work,
      before,
      rejected ? { comment, quantities: {} } : input,
    );
    const order = {
      ...lowering.order,
      approvalChain: withOutcome(
        before.approvalChain,
        step,
        rejected ? 'rejected' : 'approved',
        user.id,
      ),
      readerIds: [...new Set([...before.readerIds, user.id])],
    };
    const moveOn = rejected
      ? (): Order => ({ ...order, status: 'rejected', holder: null })
      : await readNextMove(work, order);

    const action = work.org.approvalActions.doc(`${orderId}-${step}`);
    work.tx.create(action, {
      id: action.id,
      orderId,
      step,
      decision,
      comment,
      approverId: user.id,
      approverName: user.displayName,
      onBehalfOfId: delegation?.id ?? null,
      lowered: lowering.summary,
      at: work.now,
    });
    const approvedType = lowering.summary ? 'order.lowered' : 'order.stepApproved';
    const verb = rejected ? 'Rejected' : 'Approved';
    recordOnOrder(work, order, {
      type: rejected ? 'order.rejected' : approvedType,
      title: delegation ? `${verb} for ${delegation.approverName}` : verb,
      detail: [lowering.summary, comment].filter(Boolean).join('\n'),
      refId: action.id,
    });
    lowering.write();
    return writeOrder(work, before, moveOn());
  });
