import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { ORDER_STATUS_NAMES, SPENDING_STATUSES } from '../../../../domain/orders/status';
import { formatDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, Loaded, optionsOf, Page, Row, Segments } from '../../../common/ui';
import { StatusPill } from '../../orders/components/StatusPill';
import { useOrder } from '../../orders/hooks/useOrders';
import { RolloutProgress } from '../../rollout/components/RolloutProgress';
import { FrozenGrid } from '../components/grid/FrozenGrid';
import { NewCampaignDialog } from '../components/NewCampaignDialog';
import { OrderStanding } from '../components/OrderStanding';
import { UnpaidDraft } from '../components/UnpaidDraft';
import { useCampaign } from '../hooks/useCampaigns';

const VIEWS = { rollout: 'Rollout', allocation: 'Allocation' };

function SubmittedCampaign({ order }: { order: Order }): ReactElement {
  const screens = useScreens();
  const { narrow } = useLayout();
  const campaign = useCampaign(order.campaign?.id).data;
  const [view, setView] = useState<keyof typeof VIEWS>('rollout');
  const [copying, setCopying] = useState(false);
  const rollsOut = SPENDING_STATUSES.includes(order.status);
  return (
    <Page
      back
      title={order.campaign?.name ?? `Order ${order.number}`}
      badge={!narrow && <StatusPill status={order.status} />}
      subtitle={dotted(
        narrow && ORDER_STATUS_NAMES[order.status],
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
      <UnpaidDraft order={order} />
      {campaign && <OrderStanding order={order} campaign={campaign} />}
      {rollsOut && (
        <Column style={!narrow && styles.views}>
          <Segments label="View" options={optionsOf(VIEWS)} value={view} onChange={setView} />
        </Column>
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

const styles = StyleSheet.create({ views: { width: 320 } });
