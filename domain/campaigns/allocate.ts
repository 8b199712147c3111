import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { Item } from '../catalog/item';
import { roundUpToStep } from '../catalog/quantity';
import type { Address, Location } from '../locations/location';
import type { StoreAttribute } from '../locations/storeAttributes';
import { compareNaturally } from '../naturalOrder';
import { formatCount } from '../words';
import type { CampaignFields, CampaignLine, StoreChoice } from './campaign';
import { attributeName, attributeOf, profileTestOf } from './condition';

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

/** By store code, with 9 before 10. Print files and packing slips both keep this order. */
export function inStoreOrder<T extends Pick<Store, 'storeCode'>>(stores: readonly T[]): T[] {
  return [...stores].sort((a, b) => compareNaturally(a.storeCode, b.storeCode));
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
  const test = profileTestOf(choice.conditions);
  return stores.flatMap(store => {
    if (leftOut.has(store.id)) return [];
    if (added.has(store.id)) return [{ store, missing: [] }];
    if (!choice.byRule || (departments.size > 0 && !departments.has(store.departmentId))) return [];
    const missing = test(store.attributes);
    return missing ? [{ store, missing }] : [];
  });
}

type ShareOf = (store: Store) => Share;

export function sharesOfLine(line: CampaignLine, { attributes, items }: Estate): ShareOf {
  const item = items.get(line.itemId);
  const test = profileTestOf(line.conditions);
  const { each, perAttributeId, spares } = line.quantity;
  const overrides = new Map(Object.entries(line.overrides));
  const share = (wanted: number, byHand = false, problem: string | null = null): Share => ({
    wanted,
    qty: wanted > 0 && item ? roundUpToStep(item, wanted) : wanted,
    byHand,
    problem,
  });

  return store => {
    const override = overrides.get(store.id);
    if (override !== undefined) return share(override, true);
    const missing = test(store.attributes);
    if (!missing) return share(0);
    let wanted = each;
    if (perAttributeId !== null) {
      const count = attributeOf(store.attributes, perAttributeId);
      if (typeof count === 'number') wanted = each * count + spares;
      else missing.push(perAttributeId);
    }
    return missing.length > 0 ? share(0, false, notFilledIn(missing, attributes)) : share(wanted);
  };
}

/** As in a store's own order, the maximum applies to an item's sum over all of its lines. */
function heldToMaximum(item: Item, shareOf: ShareOf, allLines: ShareOf[]): ShareOf {
  return store => {
    const share = shareOf(store);
    const sum = allLines.length > 1 ? sumBy(allLines, other => other(store).qty) : share.qty;
    if (share.qty === 0 || sum <= item.maxQtyPerOrder) return share;
    const most = formatCount(item.maxQtyPerOrder);
    const problem = `${item.name}: ${formatCount(sum)} is over the maximum of ${most}`;
    return { ...share, problem };
  };
}

type Plan = Pick<CampaignFields, 'stores' | 'lines'>;

/** Allocates plan after plan, working out only the lines and stores that it has not met before. */
export function allocatorFor(estate: Estate): (plan: Plan) => StoreRow[] {
  const remembered = memoize((line: CampaignLine) => memoize(sharesOfLine(line, estate)));
  remembered.cache = new WeakMap();

  return ({ stores, lines }) => {
    const columns = lines.map((line): ShareOf => {
      const item = estate.items.get(line.itemId);
      const ofItem = lines.filter(({ itemId }) => itemId === line.itemId).map(remembered);
      return item ? heldToMaximum(item, remembered(line), ofItem) : remembered(line);
    });
    return chooseStores(stores, estate.stores).map(({ store, missing }) => {
      const shares = columns.map(shareOf => shareOf(store));
      const found = [notFilledIn(missing, estate.attributes), ...shares.map(each => each.problem)];
      return { store, shares, problems: uniq(found.filter(problem => problem !== null)) };
    });
  };
}

/** Works out what each store gets. The grid and the server share this. */
export function allocate(plan: Plan, estate: Estate): StoreRow[] {
  return allocatorFor(estate)(plan);
}

export function quantityAt({ shares }: Pick<StoreRow, 'shares'>, lineIndex: number): number {
  return shares[lineIndex]?.qty ?? 0;
}

export function getsAnything({ shares }: StoreRow): boolean {
  return shares.some(share => share.qty > 0);
}
