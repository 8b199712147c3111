import type { DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import type { SummedLine } from '../../../domain/campaigns/price';
import type { QuotedLine } from '../../../domain/cart/quote';
import type { Amount } from '../../../domain/money/amounts';
import type { Totals } from '../../../domain/orders/totals';
import type { PricingSettings } from '../../../domain/organisation/organisation';
import type { EditTarget, Instant } from '../../../domain/records';
import { HOUR } from '../../../domain/time/durations';
import { derivedId } from '../common/documents';
import type { OrgStore } from '../common/orgStore';
import type { OrgContext } from '../common/work';

export const STAGED_ORDERS = 'stagedOrders';
export const STAGED_LIFE = 2 * HOUR;

export interface StagedAllocation {
  /** In store order. */
  locationIds: string[];
  lines: SummedLine[];
  totals: Totals;
  pricesKey: string;
}

/**
 * Stands for destinations that have no order yet, and has the id that their order will have. It
 * alone expires, and an order can be placed only while it exists. So the destinations need no
 * expiry of their own, and once it has gone, whether they have an order is settled for good.
 */
export interface StagedOrder {
  id: string;
  target: NonNullable<EditTarget>;
  ownerId: string;
  expectedTotal: Amount;
  /** Null until every destination is written. */
  allocation: StagedAllocation | null;
  createdAt: Instant;
  expiresAt: Date;
}

export function stagedRef(org: OrgStore, orderId: string): DocumentReference<StagedOrder> {
  return org.collection<StagedOrder>(STAGED_ORDERS).doc(orderId);
}

/** TTL can take a day to delete a document, so its age is checked too. */
export function requireUnexpired(staged: StagedOrder | undefined, now: Instant): StagedOrder {
  if (staged && staged.createdAt + STAGED_LIFE > now) return staged;
  throw new Refusal('stale', 'This submission has lapsed. Submit the campaign again');
}

/** Differs whenever anything that the stores' values were worked out from does. */
export function pricesKeyOf(lines: QuotedLine[], settings: PricingSettings): string {
  const { currency, shippingFee, freeShippingOver, taxRate } = settings;
  const prices = lines.map(line => line.unitPrice);
  return derivedId(currency, shippingFee, freeShippingOver ?? '', taxRate, ...prices);
}

/** Deletes the destinations of an order that does not exist. */
export async function sweepStaged({ db, org }: OrgContext, orderId: string): Promise<void> {
  if ((await org.orders.doc(orderId).get()).exists) return;
  await db.recursiveDelete(org.destinationsOf(orderId));
}
