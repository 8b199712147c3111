import { invalidField, Refusal } from '../../../domain/calls/refusal';
import type { Selection } from '../../../domain/cart/cartEntry';
import { quoteCart, quoteRefusal, type Quote } from '../../../domain/cart/quote';
import { canShipTo, locationLabel, type Location } from '../../../domain/locations/location';
import type { Amount } from '../../../domain/money/amounts';
import { requireExpectedTotal, type OrderParts } from '../../../domain/orders/draftOrder';
import type { PaymentChoice } from '../../../domain/payments/paymentChoice';
import { found } from '../common/documents';
import type { Call } from '../common/feature';
import type { Work } from '../common/work';
import { readCostCentre } from '../payments/paymentChoice';
import { readItems, type Items } from '../stock/orderStock';

interface Cart extends PaymentChoice {
  lines: (Selection & { id: string })[];
  locationId: string;
  expectedTotal: Amount;
}

export interface PricedCart {
  parts: Omit<OrderParts, 'id' | 'number' | 'lines' | 'neededBy' | 'note'>;
  quote: Quote;
  items: Items;
  location: Location;
}

/** Checks what the user asks for against today's catalog, locations and settings. */
export async function priceCart(
  { user, requestId }: Call,
  work: Work,
  cart: Cart,
): Promise<PricedCart> {
  const { tx, org, now } = work;
  if (user.departmentId === null) {
    throw new Refusal('wrongState', 'You need a department to order. Ask an administrator');
  }
  const [orgDoc, departmentDoc, locationDoc, items] = await Promise.all([
    tx.get(org.ref),
    tx.get(org.departments.doc(user.departmentId)),
    tx.get(org.locations.doc(cart.locationId)),
    readItems(work, cart.lines),
  ]);
  const organisation = found(orgDoc, 'organisation');
  const location = locationDoc.data();
  if (!location || !canShipTo(user, location)) {
    throw invalidField('locationId', 'Choose one of your locations');
  }
  const quote = quoteCart(cart.lines, items, user.role, organisation);
  const refusal = quoteRefusal(quote);
  if (refusal) throw refusal;
  requireExpectedTotal(quote.total, cart.expectedTotal, organisation.currency);

  const parts = {
    requestId,
    organisation,
    user,
    department: found(departmentDoc, 'department'),
    shipTo: {
      locationId: location.id,
      locationIds: [location.id],
      locationName: locationLabel(location),
    },
    totals: quote,
    paymentMethod: cart.paymentMethod,
    costCentre: await readCostCentre(work, cart),
    now,
  };
  return { parts, quote, items, location };
}
