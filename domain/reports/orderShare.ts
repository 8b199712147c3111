import sumBy from 'lodash/sumBy';
import { locationLabel } from '../locations/location';
import { scaleHalfUp, type Amount } from '../money/amounts';
import { apportion } from '../money/apportion';
import type { Destination, Order } from '../orders/order';
import { spendOf } from '../orders/spend';
import { SPENDING_STATUSES } from '../orders/status';
import { unitsOf } from '../shipments/shipment';
import { rowKey, type NameRow, type TotalRow } from './totals';

/** What one order adds to the books of its day and month. */
export interface OrderShare {
  totals: TotalRow[];
  names: NameRow[];
}

export function isCounted({ status }: Order): boolean {
  return SPENDING_STATUSES.includes(status);
}

function unitsKept({ quantities, creditedUnits }: Destination, lineId: string): number {
  return unitsOf(quantities, lineId) - unitsOf(creditedUnits, lineId);
}

/** Items carry shipping and tax in proportion to their goods, so they add up to the spend too. */
function itemRows(order: Order, destinations: Destination[]): TotalRow[] {
  const items = new Map<string, { goods: Amount; units: number }>();
  for (const line of order.lines) {
    const kept = sumBy(destinations, destination => unitsKept(destination, line.id));
    const { goods = 0, units = 0 } = items.get(line.itemId) ?? {};
    items.set(line.itemId, {
      goods: goods + scaleHalfUp(line.amount, kept, line.qty),
      units: units + kept,
    });
  }
  const weights = [...items.values()].map(item => item.goods);
  const spends = apportion(spendOf(order).spent, weights);
  return [...items].map(([id, { units }], at) => [rowKey('item', id), spends[at] ?? 0, 1, units]);
}

export function shareOf(order: Order, destinations: Destination[]): OrderShare {
  if (!isCounted(order)) return { totals: [], names: [] };
  const { lines, createdAt } = order;
  const items = itemRows(order, destinations);
  const whole = [spendOf(order).spent, 1, sumBy(items, ([, , , units]) => units)] as const;
  const department = rowKey('department', order.departmentId);
  return {
    totals: [
      [rowKey('day', order.day), ...whole],
      [department, ...whole],
      ...items,
      ...destinations.map((to): TotalRow => {
        const units = sumBy(lines, line => unitsKept(to, line.id));
        return [rowKey('location', to.id), to.value - to.credited, 1, units];
      }),
    ],
    names: [
      [department, order.departmentName, createdAt],
      ...lines.map((line): NameRow => [rowKey('item', line.itemId), line.itemName, createdAt]),
      ...destinations.map((to): NameRow => [
        rowKey('location', to.id),
        locationLabel(to.address),
        createdAt,
      ]),
    ],
  };
}
