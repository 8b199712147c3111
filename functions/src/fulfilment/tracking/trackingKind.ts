import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { Refusal } from '../../../../domain/calls/refusal';
import { countOf } from '../../../../domain/words';
import { readAll } from '../../common/documents';
import type { Work } from '../../common/work';
import { sendParcels } from '../../shipments/sendParcels';
import type { ImportKind } from '../../spreadsheets/importing/importKind';
import { readItems } from '../../stock/orderStock';
import { TRACKING_COLUMNS } from './columns';
import { planTracking, type PlannedParcel } from './planTracking';

async function shipAll(work: Work, planned: PlannedParcel[]): Promise<void> {
  const { tx, org } = work;
  const [orders, destinations] = await Promise.all([
    readAll(
      tx,
      uniq(planned.map(each => each.orderId)).map(id => org.orders.doc(id)),
    ),
    readAll(
      tx,
      planned.map(each => org.destinationsOf(each.orderId).doc(each.locationId)),
    ),
  ]);
  const parcels = planned.map(({ orderId, locationId, ...parcel }) => {
    const destination = destinations.find(
      each => each.orderId === orderId && each.id === locationId,
    );
    if (!destination) throw new Refusal('notFound', 'That destination does not exist');
    return { ...parcel, destination };
  });
  const parcelsOf = new Map(Object.entries(groupBy(parcels, each => each.destination.orderId)));

  let items = await readItems(
    work,
    orders.flatMap(order => order.lines).filter(line => line.reserved),
  );
  for (const order of orders)
    ({ items } = sendParcels(work, order, parcelsOf.get(order.id) ?? [], items));
}

export const trackingKind: ImportKind<PlannedParcel> = {
  name: 'tracking',
  title: 'Tracking numbers',
  description: 'From a carrier’s spreadsheet. Each row ships all that is left of one packing slip',
  columns: () => Promise.resolve(TRACKING_COLUMNS),
  planner: call =>
    Promise.resolve({ columns: TRACKING_COLUMNS, plan: rows => planTracking(call, rows) }),
  consequence: ({ length }) =>
    length > 0
      ? `Importing adds ${countOf(length, 'shipment')}, and emails the tracking to the people waiting`
      : null,
  rowsPerTransaction: 100,
  apply: shipAll,
};
