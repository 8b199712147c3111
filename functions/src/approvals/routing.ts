import { holderName } from '../../../domain/approvals/holder';
import { routeApproval, type Route } from '../../../domain/approvals/route';
import type { Order } from '../../../domain/orders/order';
import { canDecide } from '../../../domain/users/user';
import { readAll, rowsOf } from '../common/documents';
import { BY_THE_SYSTEM, type Work } from '../common/work';
import { recordOnOrder } from '../orders/orderStore';
import { activeAdmins } from '../users/admins';

/** Where the order's chain leads, given who is able to decide right now. */
export async function readRoute({ tx, org }: Work, order: Order): Promise<Route> {
  const refs = order.approvalChain.flatMap(({ approverId, outcome }) =>
    approverId && !outcome ? [org.users.doc(approverId)] : [],
  );
  // The orderer and each earlier decider rule out one admin at most, so this many is enough.
  const someAdmins = activeAdmins(org).limit(order.approvalChain.length + 1);
  const [members, admins] = await Promise.all([readAll(tx, refs), tx.get(someAdmins)]);
  return routeApproval(order.approvalChain, order.userId, {
    approverIds: new Set(members.filter(canDecide).map(member => member.id)),
    adminIds: rowsOf(admins).map(admin => admin.id),
  });
}

/** Hands the order to the holder of its next step, who is then emailed. */
export function awaitDecision(
  work: Work,
  order: Order,
  { chain, step, holder }: Extract<Route, { kind: 'waiting' }>,
): Order {
  const waiting: Order = {
    ...order,
    status: 'pendingApproval',
    approvalChain: chain,
    approvalStep: step,
    holder,
    stepSince: work.now,
  };
  recordOnOrder(work, order, {
    ...BY_THE_SYSTEM,
    type: 'order.awaitingDecision',
    title: `Sent to ${holderName(waiting)}`,
    refId: holder,
  });
  return waiting;
}
