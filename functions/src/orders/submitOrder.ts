import { Refusal } from '../../../domain/calls/refusal';
import type { submitOrderCall } from '../../../domain/orders/contracts';
import { draftOrder, wholeOrderTo } from '../../../domain/orders/draftOrder';
import { derivedId, readAll } from '../common/documents';
import type { Handler } from '../common/feature';
import { checkOut } from './checkOut';
import { freezeLines, requireProofsSeen } from './freezeLines';
import { takeOrderNumber } from './orderNumber';
import { priceCart } from './priceCart';

export const submitOrder: Handler<typeof submitOrderCall> = async (call, input) => {
  const { user, org, requestId } = call;
  const { lines, paymentMethod, cardToken, neededBy, note } = input;
  const cart = org.cartOf(user.id);
  const lineIds = lines.map(line => line.id);
  // A cart line is ordered only once, so no other order can come to this id.
  const id = derivedId(user.id, requestId, paymentMethod, cardToken ?? '', ...lineIds);
  const number = await takeOrderNumber(org);

  return checkOut(call, id, input, async work => {
    const { tx, now } = work;
    const entries = await readAll(
      tx,
      lineIds.map(lineId => cart.doc(lineId)),
    );
    if (entries.some(entry => entry.removed)) {
      throw new Refusal('stale', 'Part of this cart was ordered or removed on another device');
    }
    const { parts, quote, items, location } = await priceCart(call, work, input);
    const frozen = await freezeLines({ call, work, orderId: id, quoted: quote.lines });
    requireProofsSeen(frozen.lines, input.proofsSeen);
    const draft = draftOrder({ ...parts, id, number, lines: frozen.lines, neededBy, note });

    const writeRest = (): void => {
      frozen.write();
      tx.create(org.destinationsOf(id).doc(location.id), wholeOrderTo(draft, location));
      for (const line of lines) tx.set(cart.doc(line.id), { ...line, addedAt: now, removed: true });
    };
    return { draft, department: parts.department, items, writeRest };
  });
};
