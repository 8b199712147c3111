import pick from 'lodash/pick';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import type { retryDraftCall } from '../../../domain/orders/contracts';
import { draftOrder, wholeOrderTo } from '../../../domain/orders/draftOrder';
import { requireMove } from '../../../domain/orders/status';
import { isMoneyMoving } from '../../../domain/payments/account';
import { dayOf } from '../../../domain/time/calendar';
import type { Handler } from '../common/feature';
import { readBooks } from '../payments/books';
import { checkOut } from './checkOut';
import { priceCart } from './priceCart';

/** Submits a declined draft afresh: at today's prices, in today's period and up today's chain. */
export const retryDraft: Handler<typeof retryDraftCall> = (call, { orderId, ...payment }) =>
  checkOut(call, orderId, payment, async work => {
    const { order, account } = await readBooks(work, orderId);
    if (order.userId !== call.user.id) throw noAccess();
    requireMove(order, 'retry');
    if (isMoneyMoving(account)) {
      throw new Refusal('wrongState', `Order ${order.number} has a card payment under way`);
    }
    const { id, number, lines, locationId, neededBy, note } = order;
    if (locationId === null) {
      throw new Refusal('wrongState', 'Discard this draft and submit its campaign again');
    }

    const cart = { ...payment, lines, locationId };
    const { parts, quote, items, location } = await priceCart(call, work, cart);
    const redesigned = lines.find(
      ({ itemId, artwork }) => items.get(itemId)?.templateId !== (artwork?.templateId ?? null),
    );
    if (redesigned) {
      const change = `${redesigned.itemName} has a different design now`;
      throw new Refusal('wrongState', `${change}. Discard this draft and reorder it`);
    }
    const today = dayOf(work.now, parts.organisation.timeZone);
    const draft = draftOrder({
      ...parts,
      id,
      number,
      note,
      neededBy: neededBy && neededBy < today ? today : neededBy,
      lines: lines.map((line, at) => ({
        ...line,
        ...pick(quote.lines[at], 'unitPrice', 'amount'),
      })),
    });
    const writeRest = (): void => {
      work.tx.set(work.org.destinationsOf(id).doc(locationId), wholeOrderTo(draft, location));
    };
    return { draft, department: parts.department, items, account, writeRest };
  });
