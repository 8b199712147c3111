import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Queue } from '../../../../domain/fulfilment/queues';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised } from '../../../../domain/orders/orderLine';
import { awaitsPayment } from '../../../../domain/payments/cardState';
import { describeLines, trackingLabel } from '../../../../domain/shipments/shipment';
import { daysBetween } from '../../../../domain/time/calendar';
import { formatShortDay } from '../../../../domain/time/format';
import { countOf, dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Column, Pill, Row, Tap, TickBox, Txt } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { makeStyles, space } from '../../../theme';

const SOON_DAYS = 3;

function DuePill({ order: { neededBy, day } }: { order: Order }): ReactElement {
  const today = useToday();
  if (neededBy === null) return <Txt kind="small">Ordered {formatShortDay(day, today)}</Txt>;
  const days = daysBetween(today, neededBy);
  if (days < 0) return <Pill label={`${countOf(-days, 'day')} late`} mood="danger" />;
  const label = days === 0 ? 'Needed today' : `Needed by ${formatShortDay(neededBy, today)}`;
  return <Pill label={label} mood={days <= SOON_DAYS ? 'caution' : 'neutral'} />;
}

function NotePill({ order }: { order: Order }): ReactElement | null {
  const { status, openDestinations, campaign, lines } = order;
  if (awaitsPayment(order)) return <Pill label="Awaiting payment" mood="caution" />;
  if (status === 'delivered') return <Pill label="Replacement" mood="info" />;
  if (openDestinations === 0) return null;
  if (status === 'shipped') {
    return (
      <Pill
        label={campaign ? `${countOf(openDestinations, 'store')} to go` : 'Partly shipped'}
        mood="info"
      />
    );
  }
  return lines.some(isPersonalised) ? <Pill label="To print" mood="brand" /> : null;
}

function workOf(
  queue: Queue,
  { lines, shipmentsInTransit, latestTracking, campaign }: Order,
): string {
  if (queue !== 'inTransit' || !latestTracking) return describeLines(lines);
  if (campaign || shipmentsInTransit > 1)
    return `${countOf(shipmentsInTransit, 'shipment')} on the way`;
  return trackingLabel(latestTracking);
}

interface Props {
  queue: Queue;
  order: Order;
  ticked: boolean;
  onTick: () => void;
}

export function QueueRow({ queue, order, ticked, onTick }: Props): ReactElement {
  const styles = useStyles();
  const { open } = useScreens();
  const { narrow } = useLayout();
  const name = `Order ${order.number}`;
  const work = (
    <Txt kind="small" grow={!narrow} numberOfLines={narrow ? 1 : 2}>
      {workOf(queue, order)}
    </Txt>
  );
  return (
    <Row gap="none" style={[styles.row, ticked && styles.ticked]}>
      <TickBox label={name} value={ticked} onChange={onTick} />
      <Tap onPress={() => open('Slip', { slip: order.number })} style={styles.opener}>
        <Column gap="none" grow>
          <Txt kind="strong" numberOfLines={1}>
            {dotted(name, order.campaign?.name)}
          </Txt>
          <Txt kind="small" numberOfLines={1}>
            {dotted(order.locationName, !narrow && order.userName)}
          </Txt>
          {narrow && work}
        </Column>
        {!narrow && work}
        <View style={[styles.marks, !narrow && styles.markColumn]}>
          <DuePill order={order} />
          <NotePill order={order} />
        </View>
      </Tap>
    </Row>
  );
}

const useStyles = makeStyles(theme => ({
  row: { paddingLeft: 6, borderTopWidth: 1, borderTopColor: theme.border },
  ticked: { backgroundColor: theme.page },
  opener: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.sm,
    paddingLeft: 2,
    paddingRight: space.md,
  },
  marks: { alignItems: 'flex-end', gap: space.xs },
  markColumn: { width: 170 },
}));
