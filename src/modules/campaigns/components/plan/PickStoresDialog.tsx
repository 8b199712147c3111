import { useMemo, useState, type ReactElement } from 'react';
import { chooseStores, type Store } from '../../../../../domain/campaigns/allocate';
import type { StoreChoice } from '../../../../../domain/campaigns/campaign';
import { locationLabel } from '../../../../../domain/locations/location';
import { countOf } from '../../../../../domain/words';
import type { Bound } from '../../../../common/hooks/useFields';
import {
  Button,
  Chips,
  Column,
  Dialog,
  List,
  NoMatches,
  optionsOf,
  Pill,
  SearchBox,
} from '../../../../common/ui';
import { storeMatcher } from '../../services/gridModel';
import { withStores } from '../../services/planEdits';
import { TickRow } from './TickRow';

const FILTERS = { all: 'All', taking: 'Taking part', others: 'Not taking part' };

type Props = Bound<StoreChoice> & { stores: Store[]; onClose: () => void };

export function PickStoresDialog({ value, onChange, stores, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const taking = useMemo(
    () => new Set(chooseStores(value, stores).map(({ store }) => store.id)),
    [value, stores],
  );
  const listed = stores
    .filter(storeMatcher(search))
    .filter(({ id }) => filter === 'all' || taking.has(id) === (filter === 'taking'));
  const markOf = ({ id }: Store): ReactElement | null => {
    if (!value.byRule) return null;
    if (value.leftOutIds.includes(id)) return <Pill label="Left out" />;
    return value.addedIds.includes(id) ? <Pill label="Added" mood="brand" /> : null;
  };

  return (
    <Dialog
      title="Pick stores"
      holdsList
      width={600}
      onClose={onClose}
      footer={<Button label={`Done · ${countOf(taking.size, 'store')}`} onPress={onClose} />}
    >
      <SearchBox label="Search by name or store code" value={search} onChange={setSearch} />
      <Chips
        label="Show"
        scrolls
        options={optionsOf(FILTERS)}
        value={filter}
        onChange={setFilter}
      />
      <Column grow>
        <List
          data={listed}
          keyExtractor={store => store.id}
          ListEmptyComponent={<NoMatches />}
          renderItem={({ item: store }) => (
            <TickRow
              label={locationLabel(store)}
              detail={store.addressLines.join(', ')}
              after={markOf(store)}
              value={taking.has(store.id)}
              onChange={takesPart => onChange(withStores(value, [store], takesPart))}
            />
          )}
        />
      </Column>
    </Dialog>
  );
}
