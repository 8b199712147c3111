import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/words';
import { Loaded, Page } from '../../../common/ui';
import { useOrder } from '../../orders/hooks/useOrders';
import { FrozenGrid } from '../components/grid/FrozenGrid';

/** For whoever may read a campaign's order, such as its approvers. */
export function AllocationScreen({ orderId }: { orderId: string }): ReactElement {
  const live = useOrder(orderId);
  const order = live.data;
  return (
    <Page
      back
      title={order?.campaign?.name ?? 'Allocation'}
      subtitle={dotted(order && `Order ${order.number}`, order?.locationName)}
    >
      <Loaded from={live} skeleton={{ rows: 8, height: 46 }}>
        {loaded => <FrozenGrid order={loaded} />}
      </Loaded>
    </Page>
  );
}
