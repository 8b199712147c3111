import pick from 'lodash/pick';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import type { retryDraftCall } from '../../../domain/orders/contracts';
import { draftOrder, wholeOrderTo } from '../../../domain/orders/draftOrder';
import { requireMove } from '../../../domain/orders/status';
import { isMoneyMoving } from '../../../domain/payments/account';
import { dayOf } from '../../../domain/time/calendar';
import { priceCampaignDraft } from '../campaigns/priceCampaignDraft';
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
    const { parts, quote, items, location } = await (locationId === null
      ? priceCampaignDraft(call, work, order, payment)
      : priceCart(call, work, { ...payment, lines, locationId }));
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
      if (!location) return;
      work.tx.set(work.org.destinationsOf(id).doc(location.id), wholeOrderTo(draft, location));
    };
    return { draft, department: parts.department, items, account, writeRest };
  });
