import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import * as z from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  cartEntrySchema,
  isSameArtwork,
  type CartEntry,
  type Selection,
} from '../../domain/cart/cartEntry';
import { unitPriceAt, type Item } from '../../domain/catalog/item';
import { quantityProblem } from '../../domain/catalog/quantity';
import type { UnitPrice } from '../../domain/money/amounts';
import type { OrderStatus } from '../../domain/orders/status';
import { PAYMENT_METHODS } from '../../domain/payments/paymentMethod';
import { isOnline } from '../common/api/connection';
import { announce } from '../common/ui';
import { newId } from '../common/utils/newId';

const entriesSchema = z.record(z.string(), cartEntrySchema);

const checkoutSchema = z.object({
  locationId: z.string().nullable().default(null),
  paymentMethod: z.enum(PAYMENT_METHODS).default('budget'),
  costCentreId: z.string().nullable().default(null),
  neededBy: z.string().nullable().default(null),
  note: z.string().default(''),
});
export type Checkout = z.infer<typeof checkoutSchema>;

/** Also checks the copy that is kept on the device. */
export const cartStateSchema = z.object({
  /** As the server last had them. */
  synced: entriesSchema.default({}),
  /** Edits made here that the server has not confirmed. They are shown over `synced`. */
  unsynced: entriesSchema.default({}),
  checkout: checkoutSchema.prefault({}),
  /** Each item's price and breaks when it was last added, so that a change can be pointed out. */
  seenPrices: z.record(z.string(), z.number()).default({}),
  seenBreaks: z
    .record(z.string(), z.array(z.object({ fromQty: z.number(), unitPrice: z.number() })))
    .default({}),
  /** Set from the first Submit until a definite answer, even across a restart. */
  submitRequestId: z.string().nullable().default(null),
  /** The order that the last Submit placed. */
  placedOrderId: z.string().nullable().default(null),
  /** What the last Reorder dropped or changed. */
  notices: z.array(z.string()).default([]),
});
export type CartState = z.infer<typeof cartStateSchema>;

export const useCart = create<CartState>(() => cartStateSchema.parse({}));

export function entriesOf({ synced, unsynced }: CartState = useCart.getState()): CartEntry[] {
  const present = Object.values({ ...synced, ...unsynced }).filter(entry => !entry.removed);
  return sortBy(present, ['addedAt', 'id']);
}

export function useCartEntries(): CartEntry[] {
  return useCart(useShallow(entriesOf));
}

export function putInCart(entry: CartEntry): void {
  useCart.setState(({ unsynced }) => ({ unsynced: { ...unsynced, [entry.id]: entry } }));
}

/** Joins a line of the same artwork where their sum is an allowed quantity. */
export function addToCart(selection: Selection, item: Item): void {
  const entries = entriesOf();
  // Offline, a synced line may be gone already, and would take the addition with it.
  const joinable = entries.filter(({ id }) => isOnline() || !useCart.getState().synced[id]);
  const twin = joinable.find(
    entry => isSameArtwork(entry, selection) && !quantityProblem(item, entry.qty + selection.qty),
  );
  const addedAt = Math.max(Date.now(), (entries.at(-1)?.addedAt ?? 0) + 1);
  putInCart(
    twin
      ? { ...twin, qty: twin.qty + selection.qty }
      : { ...selection, id: newId(), addedAt, removed: false },
  );
  useCart.setState(({ seenPrices, seenBreaks }) => ({
    seenPrices: { ...seenPrices, [item.id]: item.unitPrice },
    seenBreaks: { ...seenBreaks, [item.id]: item.priceBreaks },
  }));
}

/** What one of the item cost, at this quantity, when it was last added on this device. */
export function seenPriceOf(cart: CartState, item: Item, qty: number): UnitPrice {
  const unitPrice = cart.seenPrices[item.id] ?? item.unitPrice;
  const priceBreaks = cart.seenBreaks[item.id] ?? item.priceBreaks;
  return unitPriceAt({ unitPrice, priceBreaks }, qty);
}

export function changeCheckout(change: Partial<Checkout>): void {
  useCart.setState(({ checkout }) => ({ checkout: { ...checkout, ...change } }));
}

export function receiveServerCart(entries: CartEntry[]): void {
  useCart.setState({ synced: keyBy(entries, entry => entry.id) });
}

/** The server has `entry`. A newer edit of the same line stays unsynced. */
export function confirmSynced(entry: CartEntry): void {
  useCart.setState(({ synced, unsynced }) =>
    unsynced[entry.id] === entry
      ? { synced: { ...synced, [entry.id]: entry }, unsynced: omit(unsynced, entry.id) }
      : {},
  );
}

/** For lines that the server has marked removed. */
export function forgetLines(ids: string[]): void {
  useCart.setState(({ synced, unsynced }) => ({
    synced: omit(synced, ids),
    unsynced: omit(unsynced, ids),
  }));
}

/** Called for both the reply to a submit and the order's arrival, of which the first counts. */
export function finishCheckout(order: {
  id: string;
  number: string;
  status: OrderStatus;
  lines: { id: string }[];
}): void {
  if (useCart.getState().placedOrderId === order.id) return;
  forgetLines(order.lines.map(line => line.id));
  useCart.setState(({ synced, unsynced }) => ({
    ...useCart.getInitialState(),
    synced,
    unsynced,
    placedOrderId: order.id,
  }));
  // A card order arrives as a draft, and its own screen tells how the payment went.
  if (order.status !== 'draft') announce(`Order ${order.number} was placed`);
}
