import xorBy from 'lodash/xorBy';
import { useMemo, useState, type ReactElement } from 'react';
import type { Item } from '../../../../../domain/catalog/item';
import { LIMITS } from '../../../../../domain/limits';
import { formatUnitPrice } from '../../../../../domain/money/format';
import { countOf, dotted } from '../../../../../domain/words';
import {
  Button,
  Column,
  Dialog,
  List,
  NoMatches,
  Notice,
  Pill,
  SearchBox,
  Thumbnail,
} from '../../../../common/ui';
import { useMembership } from '../../../../stores/membership';
import { stockWords } from '../../../catalog/components/stockWords';
import { CatalogSearch } from '../../../catalog/services/CatalogSearch';
import { TickRow } from './TickRow';

interface Props {
  items: ReadonlyMap<string, Item>;
  /** Of the campaign's lines. An item may be added again, with another rule or wording. */
  usedIds: string[];
  onAdd: (items: Item[]) => void;
  onClose: () => void;
}

export function AddItemsDialog({ items, usedIds, onAdd, onClose }: Props): ReactElement {
  const { currency } = useMembership().organisation;
  const [index] = useState(() => new CatalogSearch());
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Item[]>([]);
  const catalog = useMemo(() => [...items.values()], [items]);
  const found = useMemo(() => index.find(catalog, search), [index, catalog, search]);
  const tooMany = usedIds.length + chosen.length > LIMITS.campaignItems;

  return (
    <Dialog
      title="Add items"
      holdsList
      width={600}
      onClose={onClose}
      footer={
        <>
          {tooMany && (
            <Notice
              mood="danger"
              message={`A campaign has at most ${LIMITS.campaignItems} items`}
            />
          )}
          <Button
            label={chosen.length > 0 ? `Add ${countOf(chosen.length, 'item')}` : 'Add'}
            disabled={chosen.length === 0 || tooMany}
            onPress={() => onAdd(chosen)}
          />
        </>
      }
    >
      <SearchBox label="Search name or SKU" value={search} onChange={setSearch} />
      <Column grow>
        <List
          data={found}
          keyExtractor={item => item.id}
          ListEmptyComponent={<NoMatches />}
          renderItem={({ item }) => (
            <TickRow
              label={item.name}
              detail={dotted(item.sku, formatUnitPrice(item.unitPrice, currency), stockWords(item))}
              picture={<Thumbnail url={item.imageUrls[0]} size={44} />}
              after={usedIds.includes(item.id) && <Pill label="Added" mood="brand" />}
              value={chosen.some(({ id }) => id === item.id)}
              onChange={() => setChosen(xorBy(chosen, [item], 'id'))}
            />
          )}
        />
      </Column>
    </Dialog>
  );
}
