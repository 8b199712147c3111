import type { OrderOutcome } from '../../../domain/orders/contracts';
import type { Order } from '../../../domain/orders/order';
import { spendOf } from '../../../domain/orders/spend';
import { addToMonth } from '../budgets/monthSpend';
import { found } from '../common/documents';
import type { Happening, OrgContext, Work } from '../common/work';

export async function readOrder({ tx, org }: Work, orderId: string): Promise<Order> {
  return found(await tx.get(org.orders.doc(orderId)), 'order');
}

/** Outside a transaction. */
export async function getOrder({ org }: OrgContext, orderId: string): Promise<Order> {
  return found(await org.orders.doc(orderId).get(), 'order');
}

/** The only writer of orders, so a department's totals follow whatever an order does. */
export function writeOrder(work: Work, before: Order | null, order: Order): OrderOutcome {
  const { tx, org, now } = work;
  const statusAt = { [order.status]: now, ...order.statusAt };
  tx.set(org.orders.doc(order.id), { ...order, statusAt, updatedAt: now });

  const [was, is] = [spendOf(before), spendOf(order)];
  addToMonth(work, order.departmentId, order.month, {
    spent: is.spent - was.spent,
    awaiting: is.awaiting - was.awaiting,
  });
  return outcomeOf(order);
}

export function outcomeOf({ id, number, status }: Order): OrderOutcome {
  return { orderId: id, number, status };
}

/** Adds an entry to the order's timeline. */
export function recordOnOrder(
  work: Work,
  { id, number }: Pick<Order, 'id' | 'number'>,
  happening: Omit<Happening, 'subject' | 'orderId'>,
): void {
  const subject = { kind: 'order', id, name: `Order ${number}` };
  work.record({ ...happening, subject, orderId: id });
}
