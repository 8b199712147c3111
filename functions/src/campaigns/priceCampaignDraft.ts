import pick from 'lodash/pick';
import { Refusal } from '../../../domain/calls/refusal';
import { frozenRows } from '../../../domain/campaigns/frozenRows';
import { priceAllocation } from '../../../domain/campaigns/price';
import { quoteRefusal, type Quote } from '../../../domain/cart/quote';
import type { Amount } from '../../../domain/money/amounts';
import { requireExpectedTotal, type OrderParts } from '../../../domain/orders/draftOrder';
import type { Order } from '../../../domain/orders/order';
import type { PaymentChoice } from '../../../domain/payments/paymentChoice';
import { found, rowsOf } from '../common/documents';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import { readCostCentre } from '../payments/paymentChoice';
import { readItems, type Items } from '../stock/orderStock';

interface PricedCampaign {
  parts: Omit<OrderParts, 'id' | 'number' | 'lines' | 'neededBy' | 'note'>;
  quote: Quote;
  items: Items;
  /** Its destinations stand as they were frozen. */
  location: null;
}

/**
 * Checks a campaign's declined draft against today's catalog and settings. Each store's value is
 * frozen in a document of its own, too many for one transaction, so new prices need a new staging.
 */
export async function priceCampaignDraft(
  { user, requestId }: Call,
  work: Work,
  order: Order,
  payment: PaymentChoice & { expectedTotal: Amount },
): Promise<PricedCampaign> {
  const { tx, org, now } = work;
  const [orgDoc, departmentDoc, items, costCentre, destinations] = await Promise.all([
    tx.get(org.ref),
    tx.get(org.departments.doc(order.departmentId)),
    readItems(work, order.lines),
    readCostCentre(work, payment),
    // Nothing writes a draft's destinations, so they need no lock.
    org.destinationsOf(order.id).get().then(rowsOf),
  ]);
  const organisation = found(orgDoc, 'organisation');
  const quote = priceAllocation(order.lines, frozenRows(order, destinations), items, organisation);
  const refusal = quoteRefusal(quote);
  if (refusal) throw refusal;
  if (destinations.some(({ id, value }) => quote.values.get(id) !== value)) {
    const advice = 'Discard this draft, then choose Edit again on the campaign';
    throw new Refusal('priceChanged', `Prices have changed since it was submitted. ${advice}`);
  }
  requireExpectedTotal(quote.total, payment.expectedTotal, organisation.currency);

  const parts = {
    requestId,
    organisation,
    user,
    department: found(departmentDoc, 'department'),
    shipTo: pick(order, 'locationId', 'locationIds', 'locationName'),
    campaign: order.campaign,
    totals: quote,
    paymentMethod: payment.paymentMethod,
    costCentre,
    now,
  };
  return { parts, quote, items, location: null };
}
