import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { formatRecentDay } from '../../../../domain/time/format';
import { countOf, dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { ListRow, Panel, StateMessage, Thumbnail, Txt } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { space } from '../../../theme';
import { StatusPill } from '../../orders/components/StatusPill';

function progressOf(order: Order): string {
  const { status, cardState, approvalStep, approvalChain, latestTracking, lines } = order;
  if (status === 'draft') return 'not placed yet';
  if (cardState === 'due') return 'needs payment';
  if (status === 'pendingApproval') return `step ${approvalStep + 1} of ${approvalChain.length}`;
  if (status === 'shipped' && latestTracking) return latestTracking.carrier;
  return countOf(lines.length, 'item');
}

export function RecentOrders({ orders }: { orders: Order[] }): ReactElement {
  const { open } = useScreens();
  const { narrow } = useLayout();
  const today = useToday();
  return (
    <Panel title="Recent orders" style={styles.panel}>
      {orders.length === 0 && (
        <StateMessage
          icon={Package}
          title="No orders yet"
          advice="Find what your store needs in the catalog."
          action={{ label: 'Browse the catalog', onPress: () => open('Catalog') }}
        />
      )}
      <View>
        {orders.map(order => (
          <ListRow
            key={order.id}
            title={`Order ${order.number}`}
            subtitle={dotted(formatRecentDay(order.day, today), progressOf(order))}
            before={<Thumbnail url={order.lines[0]?.imageUrl} />}
            after={
              <View style={narrow ? styles.stacked : styles.inLine}>
                <StatusPill status={order.status} />
                <Txt kind="strong" style={styles.total}>
                  {formatAmount(order.total, order.currency)}
                </Txt>
              </View>
            }
            onPress={() => open('Orders', { orderId: order.id })}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 4, flexShrink: 1, flexBasis: 480 },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: space.xs },
  total: { minWidth: 76, textAlign: 'right' },
});
