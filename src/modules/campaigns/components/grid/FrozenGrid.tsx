import { useMemo, type ReactElement } from 'react';
import type { Order } from '../../../../../domain/orders/order';
import { Loaded, Panel } from '../../../../common/ui';
import { useFrozenAllocation } from '../../hooks/useCampaigns';
import { frozenGrid } from '../../services/gridModel';
import { AllocationGrid } from './AllocationGrid';

/** What each store was allocated when the order was submitted. */
export function FrozenGrid({ order }: { order: Order }): ReactElement {
  const { data: destinations, error, refetch } = useFrozenAllocation(order);
  const data = useMemo(
    () => destinations && frozenGrid(order, destinations),
    [order, destinations],
  );
  const name = order.campaign?.name ?? `Order ${order.number}`;
  return (
    <Panel grow>
      <Loaded from={{ data, error, refetch }} skeleton={{ rows: 8, height: 46 }}>
        {grid => <AllocationGrid name={name} grid={grid} />}
      </Loaded>
    </Panel>
  );
}
