import { noAccess, Refusal } from '../../../domain/calls/refusal';
import type { submitCampaignCall } from '../../../domain/campaigns/contracts';
import { quoteLines } from '../../../domain/campaigns/price';
import { quoteRefusal } from '../../../domain/cart/quote';
import { draftOrder, requireExpectedTotal } from '../../../domain/orders/draftOrder';
import { countOf } from '../../../domain/words';
import type { Handler } from '../common/feature';
import { checkOut } from '../orders/checkOut';
import { freezeLines } from '../orders/freezeLines';
import { takeOrderNumber } from '../orders/orderNumber';
import { readCostCentre } from '../payments/paymentChoice';
import { readItems } from '../stock/orderStock';
import { campaignsOf, readSubmittable, recordOnCampaign } from './campaignStore';
import { pricesKeyOf, requireUnexpired, stagedRef } from './stagedOrder';

/** Reads and writes no destination, so its transaction is as small for 5,000 stores as for one. */
export const submitCampaign: Handler<typeof submitCampaignCall> = async (call, input) => {
  const { user, org, requestId } = call;
  const { orderId, paymentMethod } = input;
  const number = await takeOrderNumber(org);

  return checkOut(call, orderId, input, async work => {
    const { tx, now } = work;
    const staged = requireUnexpired((await tx.get(stagedRef(org, orderId))).data(), now);
    if (staged.ownerId !== user.id) throw noAccess();
    if (!staged.allocation) throw new Refusal('wrongState', 'Its stores are still being prepared');
    const { locationIds, lines, totals, pricesKey } = staged.allocation;
    const [{ campaign, organisation, department }, items, costCentre] = await Promise.all([
      readSubmittable(work, staged.target),
      readItems(work, lines),
      readCostCentre(work, input),
    ]);

    const quoted = quoteLines(lines, items, organisation);
    const refusal = quoteRefusal({ lines: quoted });
    if (refusal) throw refusal;
    if (pricesKeyOf(quoted, organisation) !== pricesKey) {
      throw new Refusal(
        'priceChanged',
        'Prices have just changed. Check the total and submit again',
      );
    }
    requireExpectedTotal(totals.total, input.expectedTotal, organisation.currency);

    const frozen = await freezeLines({ call, work, orderId, quoted });
    const locationName = countOf(locationIds.length, 'store');
    const draft = draftOrder({
      id: orderId,
      number,
      requestId,
      organisation,
      user,
      department,
      shipTo: { locationId: null, locationIds, locationName },
      campaign: { id: campaign.id, name: campaign.name },
      lines: frozen.lines,
      totals,
      paymentMethod,
      costCentre,
      neededBy: campaign.inStoreOn,
      note: campaign.note,
      now,
    });

    const writeRest = (): void => {
      frozen.write();
      tx.delete(stagedRef(org, orderId));
      tx.update(campaignsOf(org).doc(campaign.id), { orderId, updatedAt: now });
      const detail = `Order ${number}, to ${locationName}`;
      recordOnCampaign(work, campaign, { type: 'campaign.submitted', title: 'Submitted', detail });
    };
    return { draft, department, items, writeRest };
  });
};
