import isEmpty from 'lodash/isEmpty';
import { Refusal } from '../../../../domain/calls/refusal';
import { locationLabel } from '../../../../domain/locations/location';
import type { LineQuantities, Tracking } from '../../../../domain/orders/order';
import { requireMove } from '../../../../domain/orders/status';
import { plainTrackingNumber } from '../../../../domain/shipments/carriers';
import {
  describeContents,
  leftToShip,
  linesWith,
  trackingLabel,
} from '../../../../domain/shipments/shipment';
import type { OrgContext } from '../../common/work';
import {
  refusedRow,
  type MatchedRow,
  type PlannedRow,
} from '../../spreadsheets/importing/importKind';
import { isVoided, textIn, trackingIn } from './columns';
import { SlipFinder } from './SlipFinder';

export interface PlannedParcel extends Tracking {
  orderId: string;
  locationId: string;
  quantities: LineQuantities;
}

type Verdict = Omit<PlannedRow<PlannedParcel>, 'number' | 'label'>;

const unchanged = (detail: string): Verdict => ({ outcome: 'unchanged', detail });
const numberIn = (row: MatchedRow): string => plainTrackingNumber(textIn(row, 'trackingNumber'));

export async function planTracking(
  { org }: OrgContext,
  rows: MatchedRow[],
): Promise<PlannedRow<PlannedParcel>[]> {
  const slips = await SlipFinder.read(
    org,
    rows.map(row => textIn(row, 'slip')),
  );
  // A cancelled label may be listed twice: once as it was made, and once as voided.
  const voided = new Set(rows.filter(isVoided).map(numberIn));
  const shippedBy = new Map<object, MatchedRow>();

  function judge(row: MatchedRow): Verdict {
    const number = numberIn(row);
    if (!number) return unchanged('No tracking number yet');
    if (voided.has(number)) return unchanged('This label was voided');
    const { order, destination, shipments } = slips.find(
      textIn(row, 'slip'),
      textIn(row, 'storeCode'),
    );
    if (shipments.some(each => plainTrackingNumber(each.trackingNumber) === number)) {
      return unchanged('Already shipped with this number');
    }

    const tracking = trackingIn(row);
    const earlier = shippedBy.get(destination);
    if (earlier && numberIn(earlier) === number)
      return unchanged(`The same as row ${earlier.number}`);
    if (earlier) {
      throw new Refusal(
        'invalid',
        `Row ${earlier.number} ships all of this slip. To track several parcels, add each on the order`,
      );
    }
    const left = leftToShip(destination);
    if (isEmpty(left)) {
      const sentAs = shipments.map(trackingLabel).join(', ');
      throw new Refusal(
        'wrongState',
        sentAs
          ? `Already shipped as ${sentAs}. If that is wrong, correct it on the order`
          : 'This slip was closed, so nothing is left to ship',
      );
    }
    requireMove(order, 'ship');

    shippedBy.set(destination, row);
    // In the lines' order, so that the same plan always has the same fingerprint.
    const quantities = Object.fromEntries(linesWith(order, left).map(line => [line.id, line.qty]));
    return {
      outcome: 'created',
      detail: `${tracking.carrier} to ${locationLabel(destination.address)}: ${describeContents(order, left)}`,
      change: { ...tracking, orderId: order.id, locationId: destination.id, quantities },
    };
  }

  return rows.map(row => {
    try {
      return { number: row.number, label: row.label, ...judge(row) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return refusedRow(row, error.message);
    }
  });
}
