import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { cartEntrySchema, type CartEntry } from '../../../../domain/cart/cartEntry';
import { currentCopy } from '../../../common/offline/currentCopy';
import type { DeviceCopy } from '../../../common/offline/DeviceCopy';
import { cartStateSchema, useCart, type CartState } from '../../../stores/cartStore';

// A browser's tabs share one copy. So each edit and each field is an entry of its own, and a tab
// writes only those that it has changed.
const CART = 'cart/';
const EDITS = `${CART}edits/`;
const FIELDS = `${CART}fields/`;
const CHECKOUT = `${CART}checkout/`;

const nameOf = ({ id, removed }: CartEntry): string =>
  `${EDITS}${id}/${removed ? 'removed' : 'changed'}`;

function entriesFor(cart: CartState): Map<string, unknown> {
  const { unsynced, checkout, placedOrderId, ...kept } = cart;
  const within = (folder: string, fields: object): [string, unknown][] =>
    Object.entries(fields).map(([field, value]) => [folder + field, value]);
  return new Map([
    ...Object.values(unsynced).map((edit): [string, unknown] => [nameOf(edit), edit]),
    ...within(CHECKOUT, checkout),
    ...within(FIELDS, kept),
  ]);
}

/** What is missing or damaged is left out, and the server's cart then fills it in. */
export async function readCartCopy(): Promise<CartState> {
  const copy = currentCopy();
  const names = (await copy?.namesStartingWith(CART)) ?? [];
  const texts = await Promise.all(names.map(async name => [name, await copy?.read(name)] as const));
  const within = (folder: string): Record<string, unknown> =>
    Object.fromEntries(
      texts.flatMap(([name, text]) =>
        text && name.startsWith(folder) ? [[name.slice(folder.length), JSON.parse(text)]] : [],
      ),
    );
  const edits = Object.values(within(EDITS)).flatMap(
    edit => cartEntrySchema.safeParse(edit).data ?? [],
  );
  // A line that one tab removed stays removed, whatever another did to it.
  const unsynced = keyBy(sortBy(edits, 'removed'), 'id');
  const saved = { ...within(FIELDS), checkout: within(CHECKOUT), unsynced };
  return cartStateSchema.safeParse(saved).data ?? useCart.getInitialState();
}

async function dropEdit(copy: DeviceCopy, edit: CartEntry): Promise<void> {
  if (edit.removed) return copy.remove(name => name.startsWith(`${EDITS}${edit.id}/`));
  // A different edit in its place is a later one, which has yet to be sent.
  const saved: unknown = JSON.parse((await copy.read(nameOf(edit))) ?? 'null');
  if (!isEqual(saved, edit) || useCart.getState().unsynced[edit.id]) return;
  await copy.remove(name => name === nameOf(edit));
}

/** Saves every change that is made here to the cart that was read as `saved`. */
export function keepCartCopy(saved: CartState): () => void {
  const copy = currentCopy();
  let before = saved;
  return useCart.subscribe(() => {
    if (!copy) return;
    const cart = useCart.getState();
    const written = entriesFor(before);
    for (const [name, value] of entriesFor(cart)) {
      if (value !== written.get(name)) copy.write(name, () => JSON.stringify(value));
    }
    for (const edit of Object.values(before.unsynced)) {
      if (!cart.unsynced[edit.id]) void dropEdit(copy, edit);
    }
    before = cart;
  });
}

/** Takes on the edits that a closed tab left unsent. */
export async function adoptSavedEdits(): Promise<void> {
  const copy = currentCopy();
  const saved = await readCartCopy();
  if (copy !== currentCopy()) return;
  useCart.setState(({ unsynced }) => ({ unsynced: { ...saved.unsynced, ...unsynced } }));
}
