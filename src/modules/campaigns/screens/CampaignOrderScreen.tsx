import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { SPENDING_STATUSES } from '../../../../domain/orders/status';
import { formatDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Chips, Column, Loaded, optionsOf, Page, Row } from '../../../common/ui';
import { StatusPill } from '../../orders/components/StatusPill';
import { useOrder } from '../../orders/hooks/useOrders';
import { RolloutProgress } from '../../rollout/components/RolloutProgress';
import { FrozenGrid } from '../components/grid/FrozenGrid';
import { NewCampaignDialog } from '../components/NewCampaignDialog';
import { OrderStanding } from '../components/OrderStanding';
import { useCampaign } from '../hooks/useCampaigns';

const VIEWS = { rollout: 'Rollout', allocation: 'Allocation' };

function SubmittedCampaign({ order }: { order: Order }): ReactElement {
  const screens = useScreens();
  const campaign = useCampaign(order.campaign?.id).data;
  const [view, setView] = useState<keyof typeof VIEWS>('rollout');
  const [copying, setCopying] = useState(false);
  const rollsOut = SPENDING_STATUSES.includes(order.status);
  return (
    <Page
      back
      title={order.campaign?.name ?? `Order ${order.number}`}
      badge={<StatusPill status={order.status} />}
      subtitle={dotted(
        order.neededBy && `In store ${formatDay(order.neededBy)}`,
        order.locationName,
        `${formatAmount(order.total, order.currency)} from ${order.departmentName}`,
      )}
      actions={
        <Row gap="sm">
          <Button
            label="Copy"
            icon={Copy}
            look="outline"
            online
            disabled={!campaign}
            onPress={() => setCopying(true)}
          />
          <Button
            label={`Order ${order.number}`}
            icon={Package}
            onPress={() => screens.open('Order', { orderId: order.id })}
          />
        </Row>
      }
    >
      {campaign && <OrderStanding order={order} campaign={campaign} />}
      {rollsOut && (
        <Chips label="View" options={optionsOf(VIEWS)} value={view} onChange={setView} />
      )}
      <Column grow>
        {rollsOut && view === 'rollout' ? (
          <RolloutProgress order={order} />
        ) : (
          <FrozenGrid order={order} />
        )}
      </Column>
      {copying && campaign && (
        <NewCampaignDialog original={campaign} onClose={() => setCopying(false)} />
      )}
    </Page>
  );
}

export function CampaignOrderScreen({ orderId }: { orderId: string }): ReactElement {
  const order = useOrder(orderId);
  if (order.data) return <SubmittedCampaign key={orderId} order={order.data} />;
  return (
    <Page back title="Campaign">
      <Loaded from={order} skeleton={{ rows: 8, height: 60 }}>
        {() => null}
      </Loaded>
    </Page>
  );
}
