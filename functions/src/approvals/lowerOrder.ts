import { changedLines, requireLowerable, withQuantities } from '../../../domain/approvals/lowering';
import { invalidField } from '../../../domain/calls/refusal';
import type { LineQuantities, Order } from '../../../domain/orders/order';
import { formatCount } from '../../../domain/words';
import type { Work } from '../common/work';
import { readItems } from '../stock/orderStock';

export interface Lowering {
  order: Order;
  /** One line of text for each quantity that changed. Empty if none did. */
  summary: string;
  /** Called once the transaction has finished reading. */
  write: () => void;
}

/** The order as an approver wants it, with fewer of some lines. */
export async function readLowering(
  work: Work,
  before: Order,
  { quantities, comment }: { quantities: LineQuantities; comment: string },
): Promise<Lowering> {
  const changed = changedLines(before, quantities);
  if (changed.length === 0) return { order: before, summary: '', write: () => {} };

  requireLowerable(
    before,
    quantities,
    await readItems(
      work,
      changed.map(({ line }) => line),
    ),
  );
  if (comment === '') throw invalidField('comment', 'Say why the quantities are lower');
  const order = withQuantities(before, quantities);
  const summary = changed.map(
    ({ line, qty }) => `${line.itemName}: ${formatCount(line.qty)} lowered to ${formatCount(qty)}`,
  );
  const write = (): void => {
    for (const locationId of order.locationIds) {
      work.tx.update(work.org.destinationsOf(order.id).doc(locationId), {
        quantities: Object.fromEntries(order.lines.map(line => [line.id, line.qty])),
        value: order.total,
      });
    }
  };
  return { order, summary: summary.join('\n'), write };
}
