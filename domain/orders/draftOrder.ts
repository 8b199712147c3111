import { freezeChain } from '../approvals/route';
import { invalidField, Refusal } from '../calls/refusal';
import type { Department } from '../departments/department';
import type { Location } from '../locations/location';
import type { Amount } from '../money/amounts';
import { formatAmount } from '../money/format';
import type { Organisation } from '../organisation/organisation';
import { PAYMENT_METHOD_NAMES, type PaymentMethod } from '../payments/paymentMethod';
import type { Instant } from '../records';
import { dayOf, monthOf } from '../time/calendar';
import type { User } from '../users/user';
import { UNTOUCHED_DESTINATION, type Destination, type Order } from './order';
import type { Totals } from './totals';

type Given = 'id' | 'number' | 'requestId' | 'lines' | 'paymentMethod' | 'neededBy' | 'note';

export interface OrderParts extends Pick<Order, Given> {
  organisation: Organisation;
  user: User;
  department: Department;
  shipTo: Pick<Order, 'locationId' | 'locationIds' | 'locationName'>;
  campaign?: Order['campaign'];
  totals: Totals;
  costCentre?: Order['costCentre'];
  now: Instant;
}

export function requireAllowed({ allowedPayments }: Organisation, method: PaymentMethod): void {
  if (allowedPayments.includes(method)) return;
  const message = `${PAYMENT_METHOD_NAMES[method]} is not one of the allowed ways to pay`;
  throw invalidField('paymentMethod', message);
}

export function requireExpectedTotal(total: Amount, expected: Amount, currency: string): void {
  if (total === expected) return;
  const [was, is] = [expected, total].map(amount => formatAmount(amount, currency));
  const message = `The total changed from ${was} to ${is}. Check it and submit again`;
  throw new Refusal('priceChanged', message, { data: { total } });
}

/** An order as submitted, before approval has routed it. */
export function draftOrder(parts: OrderParts): Order {
  const { organisation, user, department, shipTo, totals, now, ...given } = parts;
  const day = dayOf(now, organisation.timeZone);
  if (!department.active) {
    throw new Refusal('wrongState', `${department.name} is archived. Ask an administrator`);
  }
  requireAllowed(organisation, given.paymentMethod);
  if (given.neededBy !== null && given.neededBy < day) {
    throw invalidField('neededBy', 'Choose today or a later date');
  }

  return {
    campaign: null,
    ...given,
    orgId: organisation.id,
    userId: user.id,
    userName: user.displayName,
    departmentId: department.id,
    departmentName: department.name,
    ...shipTo,
    itemIds: [...new Set(given.lines.map(line => line.itemId))],
    currency: organisation.currency,
    taxRate: organisation.taxRate,
    subtotal: totals.subtotal,
    shipping: totals.shipping,
    tax: totals.tax,
    total: totals.total,
    credited: 0,
    costCentre: given.costCentre ?? null,
    paymentRef: null,
    cardState: null,
    status: 'draft',
    statusAt: {},
    approvalChain: freezeChain(department.approvers),
    approvalStep: 0,
    holder: null,
    stepSince: now,
    remindedDay: null,
    readerIds: [...new Set([user.id, ...department.approvalChain])],
    openDestinations: shipTo.locationIds.length,
    shipmentsInTransit: 0,
    latestTracking: null,
    createdAt: now,
    day,
    month: monthOf(now, organisation.timeZone),
    updatedAt: now,
  };
}

/** The one destination of an ordinary order. */
export function wholeOrderTo(order: Order, location: Location): Destination {
  const { id, name, storeCode, addressLines } = location;
  return {
    id,
    orderId: order.id,
    address: { name, storeCode, addressLines },
    quantities: Object.fromEntries(order.lines.map(line => [line.id, line.qty])),
    value: order.total,
    ...UNTOUCHED_DESTINATION,
  };
}
