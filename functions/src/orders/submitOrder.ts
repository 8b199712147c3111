import { invalidField, Refusal } from '../../../domain/calls/refusal';
import { quoteCart, quoteRefusal } from '../../../domain/cart/quote';
import { canShipTo, locationLabel } from '../../../domain/locations/location';
import type { submitOrderCall } from '../../../domain/orders/contracts';
import { draftOrder, requireExpectedTotal, wholeOrderTo } from '../../../domain/orders/draftOrder';
import { found, readAll } from '../common/documents';
import type { Handler } from '../common/feature';
import { readItems } from '../stock/orderStock';
import { freezeLines } from './freezeLines';
import { takeOrderNumber } from './orderNumber';
import { placeOrder } from './placeOrder';

export const submitOrder: Handler<typeof submitOrderCall> = async (call, input) => {
  const { user, org, requestId } = call;
  const { departmentId } = user;
  if (departmentId === null) {
    throw new Refusal('wrongState', 'You need a department to order. Ask an administrator');
  }
  const cart = org.cartOf(user.id);
  const id = org.orders.doc().id;
  const number = await takeOrderNumber(org);

  return call.commit(async work => {
    const { tx, now } = work;
    const [orgDoc, departmentDoc, locationDoc, items, entries] = await Promise.all([
      tx.get(org.ref),
      tx.get(org.departments.doc(departmentId)),
      tx.get(org.locations.doc(input.locationId)),
      readItems(work, input.lines),
      readAll(
        tx,
        input.lines.map(line => cart.doc(line.id)),
      ),
    ]);
    const organisation = found(orgDoc, 'organisation');
    const department = found(departmentDoc, 'department');

    const location = locationDoc.data();
    if (!location || !canShipTo(user, location)) {
      throw invalidField('locationId', 'Choose one of your locations');
    }
    if (entries.some(entry => entry.removed)) {
      throw new Refusal('stale', 'Part of this cart was ordered or removed on another device');
    }
    const quote = quoteCart(input.lines, items, user.role, organisation);
    const refusal = quoteRefusal(quote);
    if (refusal) throw refusal;
    requireExpectedTotal(quote.total, input.expectedTotal, organisation.currency);

    const frozen = await freezeLines({ call, work, orderId: id, quoted: quote.lines });
    const order = draftOrder({
      id,
      number,
      requestId,
      organisation,
      user,
      department,
      shipTo: {
        locationId: location.id,
        locationIds: [location.id],
        locationName: locationLabel(location),
      },
      lines: frozen.lines,
      totals: quote,
      paymentMethod: input.paymentMethod,
      neededBy: input.neededBy,
      note: input.note,
      now,
    });
    const outcome = await placeOrder(work, order, department, items);

    frozen.write();
    tx.create(org.destinationsOf(id).doc(location.id), wholeOrderTo(order, location));
    for (const line of input.lines) {
      tx.set(cart.doc(line.id), { ...line, addedAt: now, removed: true });
    }
    return outcome;
  });
};
