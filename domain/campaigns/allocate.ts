import type { Item } from '../catalog/item';
import { roundUpToStep } from '../catalog/quantity';
import type { Address, Location } from '../locations/location';
import type { StoreAttribute } from '../locations/storeAttributes';
import { formatCount } from '../words';
import type { CampaignFields, CampaignLine, StoreChoice } from './campaign';
import { attributeName, attributeOf, unansweredBy } from './condition';

export type Store = Address & Pick<Location, 'id' | 'departmentId' | 'attributes'>;

/** What one store gets of one line. */
export interface Share {
  /** What the rule or the override asks for, before the item's minimum and step. */
  wanted: number;
  qty: number;
  byHand: boolean;
  problem: string | null;
}

export interface StoreRow {
  store: Store;
  /** One for each of the campaign's lines. */
  shares: Share[];
  /** While it has any, the store must be fixed or left out. */
  problems: string[];
}

export interface Estate {
  /** The active locations, in store order. */
  stores: Store[];
  attributes: StoreAttribute[];
  items: ReadonlyMap<string, Item>;
}

const byNumberThenLetter = new Intl.Collator('en', { numeric: true });

/** By store code, with 9 before 10. Print files and packing slips both keep this order. */
export function inStoreOrder<T extends Pick<Store, 'storeCode'>>(stores: readonly T[]): T[] {
  return [...stores].sort((a, b) => byNumberThenLetter.compare(a.storeCode, b.storeCode));
}

function notFilledIn(ids: string[], attributes: StoreAttribute[]): string | null {
  if (ids.length === 0) return null;
  const names = [...new Set(ids)].map(id => attributeName(attributes, id));
  return `${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'} not filled in`;
}

/** A store that the rules cannot decide on is kept, so that it is named and not silently missed. */
export function chooseStores(
  choice: StoreChoice,
  stores: Store[],
): { store: Store; missing: string[] }[] {
  const added = new Set(choice.addedIds);
  const leftOut = new Set(choice.leftOutIds);
  const departments = new Set<string | null>(choice.departmentIds);
  return stores.flatMap(store => {
    if (leftOut.has(store.id)) return [];
    if (added.has(store.id)) return [{ store, missing: [] }];
    if (!choice.byRule || (departments.size > 0 && !departments.has(store.departmentId))) return [];
    const missing = unansweredBy(store.attributes, choice.conditions);
    return missing ? [{ store, missing }] : [];
  });
}

function askedByRule(line: CampaignLine, store: Store): { wanted: number; missing: string[] } {
  const missing = unansweredBy(store.attributes, line.conditions);
  if (!missing) return { wanted: 0, missing: [] };
  const { each, perAttributeId, spares } = line.quantity;
  let wanted = each;
  if (perAttributeId !== null) {
    const count = attributeOf(store.attributes, perAttributeId);
    if (typeof count === 'number') wanted = each * count + spares;
    else missing.push(perAttributeId);
  }
  return { wanted: missing.length > 0 ? 0 : wanted, missing };
}

export function shareOf(line: CampaignLine, store: Store, estate: Omit<Estate, 'stores'>): Share {
  const override = Object.hasOwn(line.overrides, store.id) ? line.overrides[store.id] : undefined;
  const { wanted, missing } =
    override === undefined ? askedByRule(line, store) : { wanted: override, missing: [] };
  const item = estate.items.get(line.itemId);
  return {
    wanted,
    qty: wanted > 0 && item ? roundUpToStep(item, wanted) : wanted,
    byHand: override !== undefined,
    problem: notFilledIn(missing, estate.attributes),
  };
}

/** As in a store's own order, the maximum applies to an item's sum over its lines. */
function sharesOf(lines: CampaignLine[], store: Store, estate: Estate): Share[] {
  const sums = new Map<string, number>();
  const shares = lines.map(line => {
    const share = shareOf(line, store, estate);
    sums.set(line.itemId, (sums.get(line.itemId) ?? 0) + share.qty);
    return share;
  });
  lines.forEach(({ itemId }, at) => {
    const [item, share, sum = 0] = [estate.items.get(itemId), shares[at], sums.get(itemId)];
    if (!item || !share?.qty || sum <= item.maxQtyPerOrder) return;
    const most = formatCount(item.maxQtyPerOrder);
    share.problem = `${item.name}: ${formatCount(sum)} is over the maximum of ${most}`;
  });
  return shares;
}

/** Works out what each store gets. The grid and the server both call this. */
export function allocate(
  { stores, lines }: Pick<CampaignFields, 'stores' | 'lines'>,
  estate: Estate,
): StoreRow[] {
  return chooseStores(stores, estate.stores).map(({ store, missing }) => {
    const shares = sharesOf(lines, store, estate);
    const found = [notFilledIn(missing, estate.attributes), ...shares.map(each => each.problem)];
    return { store, shares, problems: [...new Set(found.filter(problem => problem !== null))] };
  });
}

export function quantityAt({ shares }: Pick<StoreRow, 'shares'>, lineIndex: number): number {
  return shares[lineIndex]?.qty ?? 0;
}

export function getsAnything({ shares }: StoreRow): boolean {
  return shares.some(share => share.qty > 0);
}
