import groupBy from 'lodash/groupBy';
import { Refusal } from '../../../../domain/calls/refusal';
import { locationOfSlip, readSlipNumber } from '../../../../domain/fulfilment/slipNumber';
import { locationLabel } from '../../../../domain/locations/location';
import type { Destination, Order } from '../../../../domain/orders/order';
import { fold } from '../../../../domain/records';
import type { Shipment } from '../../../../domain/shipments/shipment';
import { withoutZeros } from '../../../../domain/spreadsheets/RecordIndex';
import { rowsOf } from '../../common/documents';
import type { OrgStore } from '../../common/orgStore';
import { readWhereIn } from '../../common/readWhereIn';

interface OrderFile {
  order: Order;
  byId: Map<string, Destination>;
  /** By store code, without the leading zeros that spreadsheets drop. */
  byCode: Map<string, Destination[]>;
  shipmentsTo: Map<string, Shipment[]>;
}

const bareCode = (storeCode: string): string => withoutZeros(fold(storeCode));

async function readOrderFile(org: OrgStore, order: Order): Promise<OrderFile> {
  const [destinations, shipments] = await Promise.all([
    org.destinationsOf(order.id).get().then(rowsOf),
    order.latestTracking ? org.shipments.where('orderId', '==', order.id).get().then(rowsOf) : [],
  ]);
  return {
    order,
    byId: new Map(destinations.map(each => [each.id, each])),
    byCode: new Map(
      Object.entries(groupBy(destinations, each => bareCode(each.address.storeCode))),
    ),
    shipmentsTo: new Map(Object.entries(groupBy(shipments, each => each.locationId))),
  };
}

function storeWithCode({ order, byCode }: OrderFile, storeCode: string): Destination {
  const alike = byCode.get(bareCode(storeCode)) ?? [];
  const store =
    alike.length === 1
      ? alike[0]
      : alike.find(each => fold(each.address.storeCode) === fold(storeCode));
  if (!store)
    throw new Refusal(
      'notFound',
      `Order ${order.number} has no store with the code “${storeCode}”`,
    );
  return store;
}

/** Finds the destinations that a spreadsheet's rows name. */
export class SlipFinder {
  private constructor(private readonly files: Map<string, OrderFile>) {}

  static async read(org: OrgStore, slips: string[]): Promise<SlipFinder> {
    const numbers = slips.flatMap(text => readSlipNumber(text)?.orderNumber ?? []);
    const orders = await readWhereIn(org.orders, 'number', numbers);
    const files = await Promise.all(orders.map(order => readOrderFile(org, order)));
    return new SlipFinder(new Map(files.map(file => [file.order.number, file])));
  }

  find(
    text: string,
    storeCode: string,
  ): { order: Order; destination: Destination; shipments: Shipment[] } {
    const slip = readSlipNumber(text);
    const file = slip && this.files.get(slip.orderNumber);
    if (!slip || !file) {
      throw new Refusal(
        'notFound',
        text ? `No order has the number “${text}”` : 'The slip number is missing',
      );
    }
    const { order } = file;
    const numbered = file.byId.get(locationOfSlip(order, slip) ?? '');
    if (!numbered && slip.position !== null)
      throw new Refusal('notFound', `Order ${order.number} has no slip “${text}”`);

    const destination = storeCode ? storeWithCode(file, storeCode) : numbered;
    if (!destination) {
      throw new Refusal(
        'invalid',
        `Order ${order.number} goes to ${order.locationName}. Give the slip’s whole number, such as ${order.number}-S1, or a store code`,
      );
    }
    if (numbered && numbered !== destination) {
      throw new Refusal(
        'invalid',
        `Slip ${text} is for ${locationLabel(numbered.address)}, not for store ${storeCode}`,
      );
    }
    return { order, destination, shipments: file.shipmentsTo.get(destination.id) ?? [] };
  }
}
