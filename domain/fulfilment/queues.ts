import sortBy from 'lodash/sortBy';
import type { Order } from '../orders/order';
import { canMove } from '../orders/status';
import { fold } from '../records';
import { addDays } from '../time/calendar';

export const QUEUES = ['toProduce', 'inProduction', 'inTransit'] as const;
export type Queue = (typeof QUEUES)[number];

export const QUEUE_NAMES: Record<Queue, string> = {
  toProduce: 'To produce',
  inProduction: 'In production',
  inTransit: 'In transit',
};

/** The most orders that are selected, searched or printed in one go. */
export const MOST_AT_ONCE = 1_000;

/** An order without a date is due after this long, so that dated ones cannot keep it waiting. */
const USUAL_DAYS = 7;

export function mostUrgentFirst(orders: Order[]): Order[] {
  return sortBy(orders, [order => order.neededBy ?? addDays(order.day, USUAL_DAYS), 'createdAt']);
}

export function hasMoreToShip(order: Order): boolean {
  return order.openDestinations > 0 && (canMove(order, 'produce') || canMove(order, 'ship'));
}

/** The orders that have every typed word somewhere. */
export function ordersMatching(orders: Order[], typed: string): Order[] {
  const words = fold(typed).split(' ').filter(Boolean);
  if (words.length === 0) return orders;
  return orders.filter(order => {
    const text = fold(
      [
        `Order ${order.number}`,
        order.userName,
        order.departmentName,
        order.locationName,
        order.campaign?.name,
        order.latestTracking?.carrier,
        order.latestTracking?.trackingNumber,
        ...order.lines.flatMap(line => [line.itemName, line.sku]),
      ].join(' '),
    );
    return words.every(word => text.includes(word));
  });
}
