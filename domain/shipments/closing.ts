import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { chargesToCredit, sumOfCharges } from '../invoices/charges';
import type { Charges } from '../invoices/invoice';
import { locationLabel } from '../locations/location';
import type { Destination, LineQuantities, Order } from '../orders/order';
import { addQuantities, deliveredIfComplete, leftToShip, unitsOf } from './shipment';

/** What one "close the rest" has closed, over however many destinations. */
export interface Closing {
  storeCount: number;
  latestStore: string;
  units: LineQuantities;
  charges: Charges;
}

const NO_CHARGES = sumOfCharges([]);

export const NOTHING_CLOSED: Closing = {
  storeCount: 0,
  latestStore: '',
  units: {},
  charges: NO_CHARGES,
};

/** Credits for problems may have used up some of what can be given back. */
function creditable(destination: Destination): LineQuantities {
  const { quantities, creditedUnits } = destination;
  const units = mapValues(leftToShip(destination), (left, id) =>
    Math.min(left, unitsOf(quantities, id) - unitsOf(creditedUnits, id)),
  );
  return pickBy(units, qty => qty > 0);
}

/** Closes and credits all that a destination is still owed, and adds that to `soFar`. */
export function closeDestination(
  order: Order,
  destination: Destination,
  soFar: Closing,
): { order: Order; destination: Destination; closing: Closing } {
  const left = leftToShip(destination);
  const credited = creditable(destination);
  const charges = isEmpty(credited) ? NO_CHARGES : chargesToCredit(order, destination, credited);
  return {
    order: deliveredIfComplete({
      ...order,
      credited: order.credited + charges.amount,
      openDestinations: order.openDestinations - 1,
    }),
    destination: {
      ...destination,
      closed: addQuantities(destination.closed, left),
      credited: destination.credited + charges.amount,
      creditedUnits: addQuantities(destination.creditedUnits, credited),
    },
    closing: {
      storeCount: soFar.storeCount + 1,
      latestStore: locationLabel(destination.address),
      units: addQuantities(soFar.units, left),
      charges: sumOfCharges([soFar.charges, charges]),
    },
  };
}
