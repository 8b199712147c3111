import { useState, type ReactElement } from 'react';
import type { Order } from '../../../../domain/orders/order';
import { useSettled } from '../../../common/hooks/useSettled';
import { ListRow, NoMatches, PagedList, SearchBox } from '../../../common/ui';
import { StagePill } from '../../rollout/components/StagePill';
import { useSharesOf } from '../../rollout/hooks/useShares';

interface Props {
  order: Order;
  onChoose: (locationId: string) => void;
}

/** The content of a dialog that finds one of a campaign's stores. */
export function StoreChooser({ order, onChoose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const list = useSharesOf(order, null, useSettled(typed));
  return (
    <>
      <SearchBox label="Search stores" value={typed} onChange={setTyped} />
      <PagedList list={list} empty={<NoMatches />}>
        {({ locationId, locationName, stage }) => (
          <ListRow
            title={locationName}
            after={<StagePill stage={stage} />}
            onPress={() => onChoose(locationId)}
          />
        )}
      </PagedList>
    </>
  );
}
