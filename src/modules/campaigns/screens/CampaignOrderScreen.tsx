import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { formatDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Loaded, Page, Row } from '../../../common/ui';
import { StatusPill } from '../../orders/components/StatusPill';
import { useOrder } from '../../orders/hooks/useOrders';
import { FrozenGrid } from '../components/grid/FrozenGrid';
import { NewCampaignDialog } from '../components/NewCampaignDialog';
import { OrderStanding } from '../components/OrderStanding';
import { useCampaign } from '../hooks/useCampaigns';

function SubmittedCampaign({ order }: { order: Order }): ReactElement {
  const screens = useScreens();
  const campaign = useCampaign(order.campaign?.id).data;
  const [copying, setCopying] = useState(false);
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
      <FrozenGrid order={order} />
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
