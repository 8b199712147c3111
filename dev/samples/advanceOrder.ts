import { decideApprovalCall } from '../../domain/approvals/contracts';
import { HELD_BY_ADMINS } from '../../domain/approvals/route';
import { cancelOrderCall } from '../../domain/orders/contracts';
import type { Order } from '../../domain/orders/order';
import type { OrderStatus } from '../../domain/orders/status';
import {
  addShipmentCall,
  markDeliveredCall,
  startProductionCall,
} from '../../domain/shipments/contracts';
import { HOUR } from '../../domain/time/durations';
import type { User } from '../../domain/users/user';
import type { SampleOrg } from './SampleOrg';

async function takeNextStep(sample: SampleOrg, admin: User, order: Order, goal: OrderStatus) {
  const orderId = order.id;
  const userNamed = async (id: string) => (await sample.org.users.doc(id).get()).data()!;

  if (goal === 'cancelled') {
    const reason = 'The event was postponed.';
    await sample.call(await userNamed(order.userId), cancelOrderCall, { orderId, reason });
  } else if (order.status === 'pendingApproval') {
    const holder = order.holder === HELD_BY_ADMINS ? admin : await userNamed(order.holder!);
    await sample.call(holder, decideApprovalCall, {
      orderId,
      step: order.approvalStep,
      decision: goal === 'rejected' ? 'reject' : 'approve',
      comment: goal === 'rejected' ? 'Please use what is left from the autumn launch first.' : '',
    });
  } else if (order.status === 'approved') {
    await sample.call(admin, startProductionCall, { orderId });
  } else if (order.status === 'inProduction') {
    await sample.call(admin, addShipmentCall, {
      orderId,
      locationId: order.locationId!,
      carrier: 'UPS',
      trackingNumber: `1Z999AA1012345${order.number}`,
      quantities: null,
    });
  } else {
    const [shipment] = (await sample.org.shipments.where('orderId', '==', orderId).get()).docs;
    await sample.call(admin, markDeliveredCall, { shipmentId: shipment.id });
  }
}

/** Has the right people act on an order until it reaches `goal`. */
export async function advanceOrder(
  sample: SampleOrg,
  admin: User,
  orderId: string,
  goal: OrderStatus,
) {
  let order = await sample.order(orderId);
  while (order.status !== goal) {
    if (sample.now !== null) sample.now = Math.min(sample.now + 7 * HOUR, Date.now());
    await takeNextStep(sample, admin, order, goal);
    order = await sample.order(orderId);
  }
  return order;
}
