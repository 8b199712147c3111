import pick from 'lodash/pick';
import { noAccess, Refusal } from '../../../domain/calls/refusal';
import { frozenRows } from '../../../domain/campaigns/frozenRows';
import { priceAllocation } from '../../../domain/campaigns/price';
import { quoteRefusal } from '../../../domain/cart/quote';
import { locationLabel } from '../../../domain/locations/location';
import type { Amount } from '../../../domain/money/amounts';
import { requireExpectedTotal } from '../../../domain/orders/draftOrder';
import type { Order } from '../../../domain/orders/order';
import type { PaymentChoice } from '../../../domain/payments/paymentChoice';
import { found, rowsOf } from '../common/documents';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import type { PricedCart } from '../orders/priceCart';
import { readCostCentre } from '../payments/paymentChoice';
import { readItems } from '../stock/orderStock';

const START_AGAIN = 'Discard this draft, then choose Edit again on the campaign';

interface PricedCampaign extends Omit<PricedCart, 'location'> {
  /** Its destinations stand as they were frozen. */
  location: null;
}

/**
 * Checks a campaign's declined draft against today's catalog, locations and settings. Each store is
 * frozen in a document of its own, too many for one transaction, so any change needs a new staging.
 */
export async function priceCampaignDraft(
  { user, requestId }: Call,
  work: Work,
  order: Order,
  payment: PaymentChoice & { expectedTotal: Amount },
): Promise<PricedCampaign> {
  if (user.role !== 'admin') throw noAccess();
  const { tx, org, now } = work;
  const [orgDoc, departmentDoc, items, costCentre, destinations, archived] = await Promise.all([
    tx.get(org.ref),
    tx.get(org.departments.doc(order.departmentId)),
    readItems(work, order.lines),
    readCostCentre(work, payment),
    // Nothing writes a draft's destinations, so they need no lock.
    org.destinationsOf(order.id).get().then(rowsOf),
    org.locations.where('active', '==', false).select().get(),
  ]);
  const archivedIds = new Set(archived.docs.map(({ id }) => id));
  const gone = destinations.find(({ id }) => archivedIds.has(id));
  if (gone) {
    throw new Refusal('wrongState', `${locationLabel(gone.address)} is archived. ${START_AGAIN}`);
  }
  const organisation = found(orgDoc, 'organisation');
  const quote = priceAllocation(order.lines, frozenRows(order, destinations), items, organisation);
  const refusal = quoteRefusal(quote);
  if (refusal) throw refusal;
  if (destinations.some(({ id, value }) => quote.values.get(id) !== value)) {
    throw new Refusal('priceChanged', `Prices have changed since it was submitted. ${START_AGAIN}`);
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
