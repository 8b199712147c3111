import { needsApproval } from '../../domain/approvals/route';
import { quoteCart } from '../../domain/cart/quote';
import type { Item } from '../../domain/catalog/item';
import type { Department } from '../../domain/departments/department';
import { locationLabel, type Location } from '../../domain/locations/location';
import { draftOrder, wholeOrderTo } from '../../domain/orders/draftOrder';
import type { Order } from '../../domain/orders/order';
import type { Organisation } from '../../domain/organisation/organisation';
import type { Shipment } from '../../domain/shipments/shipment';
import type { User } from '../../domain/users/user';

/** The same seed always gives the same choices. */
export function seededChance(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  next();
  next();
  return {
    between: (least: number, most: number) => least + next() * (most - least),
    happens: (odds: number) => next() < odds,
    /** A `bias` above 1 favours the start of the list. */
    pick: <T>(list: T[], bias = 1) => list[Math.floor(next() ** bias * list.length)],
  };
}

export type Chance = ReturnType<typeof seededChance>;

interface Placing {
  organisation: Organisation;
  user: User;
  department: Department;
  location: Location;
  basket: [item: Item, qty: number][];
  number: number;
  at: number;
}

/** An order priced and drafted by the real rules, without the server. */
export function draftedAt({ location, basket, number, at, ...parties }: Placing) {
  const selections = basket.map(([item, qty], index) => ({
    id: `line-${index + 1}`,
    itemId: item.id,
    itemName: item.name,
    qty,
    personalisation: {},
    dataRunId: null,
  }));
  const items = new Map(basket.map(([item]) => [item.id, item]));
  const quote = quoteCart(selections, items, parties.user.role, parties.organisation);
  const order = draftOrder({
    ...parties,
    id: `past-${number}`,
    requestId: `past-${number}`,
    number: String(number),
    lines: quote.lines.map(({ item, problem, ...line }) => ({
      ...line,
      sku: item!.sku,
      imageUrl: item!.imageUrls[0] ?? null,
      reserved: false,
      proofUrl: null,
      artwork: null,
    })),
    paymentMethod: 'budget',
    neededBy: null,
    note: '',
    shipTo: {
      locationId: location.id,
      locationIds: [location.id],
      locationName: locationLabel(location),
    },
    totals: quote,
    now: at,
  });
  return { order, destination: wholeOrderTo(order, location) };
}

const CARRIERS = [
  ['UPS', '1Z999AA1012345'],
  ['FedEx', '77489012'],
  ['USPS', '940011189922310'],
];

/** The records that a drafted order leaves when it is approved, made, shipped and delivered. */
export function deliveredBy(
  deliveredAt: number,
  { order: draft, destination }: ReturnType<typeof draftedAt>,
  { autoApproveUnder }: Department,
  chance: Chance,
) {
  const { id, number, createdAt, departmentId, departmentName, locationName } = draft;
  const partWay = (least: number, most: number) =>
    Math.round(createdAt + chance.between(least, most) * (deliveredAt - createdAt));
  const asked = needsApproval(draft.total, autoApproveUnder);
  const [carrier, prefix] = chance.pick(CARRIERS, 2);
  const tracking = { carrier, trackingNumber: prefix + number };
  const shippedAt = partWay(0.45, 0.7);

  const order: Order = {
    ...draft,
    status: 'delivered',
    statusAt: {
      ...(asked && { pendingApproval: createdAt }),
      approved: asked ? partWay(0.03, 0.2) : createdAt,
      inProduction: partWay(0.22, 0.35),
      shipped: shippedAt,
      delivered: deliveredAt,
    },
    approvalChain: asked
      ? draft.approvalChain.map(step => ({
          ...step,
          outcome: 'approved',
          decidedById: step.approverId,
        }))
      : [],
    approvalStep: asked ? draft.approvalChain.length - 1 : 0,
    openDestinations: 0,
    latestTracking: tracking,
    updatedAt: deliveredAt,
  };
  const shipment: Shipment = {
    ...tracking,
    id,
    orderId: id,
    orderNumber: number,
    departmentId,
    departmentName,
    locationId: destination.id,
    locationName,
    quantities: destination.quantities,
    shippedAt,
    deliveredAt,
    corrected: false,
    replacement: false,
    dispatchId: null,
  };
  return { order, destination: { ...destination, shipped: destination.quantities }, shipment };
}

export type PastOrder = ReturnType<typeof deliveredBy>;
