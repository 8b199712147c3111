import type { ApprovalStep } from '../approvals/route';
import type { Address } from '../locations/location';
import type { Amount, TaxRate } from '../money/amounts';
import type { CardState } from '../payments/cardState';
import type { NamedCostCentre } from '../payments/costCentre';
import type { PaymentMethod } from '../payments/paymentMethod';
import type { Instant } from '../records';
import type { Day, Month } from '../time/calendar';
import type { User } from '../users/user';
import type { OrderLine } from './orderLine';
import type { OrderStatus } from './status';
import type { Totals } from './totals';

export interface Tracking {
  carrier: string;
  trackingNumber: string;
}

/** Names, prices and the chain are frozen at submit. */
export interface Order extends Totals {
  id: string;
  orgId: string;
  number: string;
  /** The request that placed it, by which an app that lost the reply finds it. */
  requestId: string;
  userId: string;
  userName: string;
  departmentId: string;
  departmentName: string;
  /** Null when the order has several destinations. */
  locationId: string | null;
  locationName: string;
  /** Every destination and item, for finding the orders behind a figure. */
  locationIds: string[];
  itemIds: string[];
  lines: OrderLine[];
  currency: string;
  taxRate: TaxRate;
  /** Given back while the order still stands. It spends `total - credited`. */
  credited: Amount;
  paymentMethod: PaymentMethod;
  costCentre: NamedCostCentre | null;
  /** The gateway's name for the hold taken at submit. */
  paymentRef: string | null;
  cardState: CardState | null;
  /** The campaign that it carries out, whose in-store date is `neededBy`. */
  campaign: { id: string; name: string } | null;
  neededBy: Day | null;
  note: string;

  status: OrderStatus;
  /** When it entered each state. */
  statusAt: Partial<Record<OrderStatus, Instant>>;
  approvalChain: ApprovalStep[];
  approvalStep: number;
  /** Who decides the current step: a user's id, `HELD_BY_ADMINS`, or null when not pending. */
  holder: string | null;
  /** When it came to its current holder. */
  stepSince: Instant;
  remindedDay: Day | null;
  /** Who may read it besides the admins. */
  readerIds: string[];

  /** Destinations with something left to ship. */
  openDestinations: number;
  shipmentsInTransit: number;
  latestTracking: Tracking | null;

  createdAt: Instant;
  /** The day and month of submission, which a later change of time zone does not move. */
  day: Day;
  month: Month;
  updatedAt: Instant;
}

/** Units by order line id. */
export type LineQuantities = Record<string, number>;

/** One location's share of an order. Its id is the location's. */
export interface Destination {
  id: string;
  orderId: string;
  address: Address;
  quantities: LineQuantities;
  shipped: LineQuantities;
  /** Units that will never ship, because an admin closed the rest. */
  closed: LineQuantities;
  /** Its share of the order's total. */
  value: Amount;
  /** Its share of what the order was credited. */
  credited: Amount;
  creditedUnits: LineQuantities;
  /** The shipments that have not arrived. */
  inTransit: (Tracking & { id: string })[];
  /** Set when the store has put its share of a campaign up. */
  installation: { photoId: string; byName: string; at: Instant } | null;
}

/** A destination before anything has happened to it. */
export const UNTOUCHED_DESTINATION: Omit<
  Destination,
  'id' | 'orderId' | 'address' | 'quantities' | 'value'
> = {
  shipped: {},
  closed: {},
  credited: 0,
  creditedUnits: {},
  inTransit: [],
  installation: null,
};

export function canReadOrder(user: Pick<User, 'id' | 'role'>, order: Order): boolean {
  const inChain = user.role === 'approver' && order.readerIds.includes(user.id);
  return inChain || canManageOrder(user, order);
}

export function canManageOrder(user: Pick<User, 'id' | 'role'>, order: Order): boolean {
  return user.role === 'admin' || order.userId === user.id;
}
