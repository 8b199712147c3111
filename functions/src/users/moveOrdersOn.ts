import { HELD_BY_ADMINS } from '../../../domain/approvals/route';
import { Refusal } from '../../../domain/calls/refusal';
import type { Order } from '../../../domain/orders/order';
import { approveOrder, readApprovalFacts } from '../approvals/approveOrder';
import { awaitDecision, readRoute } from '../approvals/routing';
import { transact, type OrgContext, type Work } from '../common/work';
import { readOrder, recordOnOrder, writeOrder } from '../orders/orderStore';

/** No admin can decide it today, but the next one to be appointed can, and any can cancel it. */
function leaveWithAdmins(work: Work, order: Order, detail: string): void {
  if (order.holder === HELD_BY_ADMINS) return;
  const title = 'Waiting for another administrator';
  recordOnOrder(work, order, { type: 'order.stalled', title, detail });
  writeOrder(work, order, { ...order, holder: HELD_BY_ADMINS });
}

/** `obstacle` is why approving it was refused a moment ago. */
async function reroute(work: Work, orderId: string, obstacle?: string): Promise<void> {
  const order = await readOrder(work, orderId);
  if (order.status !== 'pendingApproval') return;
  const route = await readRoute(work, order);

  if (route.kind === 'waiting') {
    const moved = route.holder !== order.holder || route.step !== order.approvalStep;
    if (moved) writeOrder(work, order, awaitDecision(work, order, route));
  } else if (route.kind === 'nobody' || obstacle) {
    leaveWithAdmins(work, order, obstacle ?? 'Nobody else is able to approve this order');
  } else {
    const facts = await readApprovalFacts(work, order);
    writeOrder(work, order, approveOrder(work, { ...order, approvalChain: route.chain }, facts));
  }
}

/** Routes again each order that the user holds, alone or as one of the admins. */
export async function moveOrdersOn(context: OrgContext, userId: string): Promise<void> {
  const held = context.org.orders.where('holder', 'in', [userId, HELD_BY_ADMINS]);
  for (const { id } of (await held.select().get()).docs) {
    try {
      await transact(context, null, work => reroute(work, id));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await transact(context, null, work => reroute(work, id, error.message));
    }
  }
}
