import difference from 'lodash/difference';
import omit from 'lodash/omit';
import { chooseStores, type Store } from '../../../../domain/campaigns/allocate';
import type {
  CampaignFields,
  CampaignLine,
  StoreChoice,
} from '../../../../domain/campaigns/campaign';
import type { Item } from '../../../../domain/catalog/item';
import { newId } from '../../../common/utils/newId';

export function lineFor(item: Item): CampaignLine {
  return {
    id: newId(),
    itemId: item.id,
    itemName: item.name,
    conditions: [],
    quantity: { each: item.minQty, perAttributeId: null, spares: 0 },
    personalisation: {},
    overrides: {},
  };
}

export function withLine(
  { lines }: CampaignFields,
  changed: CampaignLine,
): Pick<CampaignFields, 'lines'> {
  return { lines: lines.map(line => (line.id === changed.id ? changed : line)) };
}

/** A null quantity hands the cell back to the rule. */
export function withOverride(
  line: CampaignLine,
  storeId: string,
  qty: number | null,
): CampaignLine {
  const others = omit(line.overrides, storeId);
  return { ...line, overrides: qty === null ? others : { ...others, [storeId]: qty } };
}

/** Notes a store by hand only where the rule would not give the same answer. */
export function withStores(choice: StoreChoice, stores: Store[], takePart: boolean): StoreChoice {
  const ids = stores.map(store => store.id);
  const rule = { ...choice, addedIds: [], leftOutIds: [] };
  const byRule = chooseStores(rule, stores).map(({ store }) => store.id);
  return {
    ...choice,
    addedIds: [...difference(choice.addedIds, ids), ...(takePart ? difference(ids, byRule) : [])],
    leftOutIds: [...difference(choice.leftOutIds, ids), ...(takePart ? [] : byRule)],
  };
}
