import ActivityIcon from 'lucide-react-native/icons/activity';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Printer from 'lucide-react-native/icons/printer';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Activity } from '../../../../domain/activity/activity';
import { activitySheet } from '../../../../domain/reports/exports';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Chips,
  IconTile,
  ListRow,
  optionsOf,
  PagedList,
  StateMessage,
  Txt,
  type IconType,
} from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { space, type Mood } from '../../../theme';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { ExportButton } from '../../spreadsheets/components/ExportButton';
import { useFeed } from '../hooks/useReports';
import { readForExport } from '../services/readForExport';
import { FEED_NAMES, type ViewProps } from '../services/reportParams';
import { activityOf } from '../services/reportQueries';
import { TablePanel } from './FigureTable';

type Feed = ViewProps['feed'];

/** The events that the feed shows. The audit log has the rest. */
const EVENTS: Record<Activity['type'], { feed: Feed; icon: IconType; mood: Mood }> = {
  'order.submitted': { feed: 'orders', icon: ShoppingCart, mood: 'brand' },
  'order.inProduction': { feed: 'orders', icon: Printer, mood: 'info' },
  'order.cancelled': { feed: 'orders', icon: Ban, mood: 'neutral' },
  'order.stepApproved': { feed: 'decisions', icon: CircleCheck, mood: 'good' },
  'order.lowered': { feed: 'decisions', icon: CircleCheck, mood: 'good' },
  'order.approved': { feed: 'decisions', icon: CircleCheck, mood: 'good' },
  'order.rejected': { feed: 'decisions', icon: CircleX, mood: 'danger' },
  'order.shipped': { feed: 'shipments', icon: Truck, mood: 'info' },
  'order.storesShipped': { feed: 'shipments', icon: Truck, mood: 'info' },
  'order.shipmentArrived': { feed: 'shipments', icon: PackageCheck, mood: 'good' },
  'order.restClosed': { feed: 'shipments', icon: Ban, mood: 'neutral' },
  'order.stalled': { feed: 'alerts', icon: TriangleAlert, mood: 'caution' },
  'stock.low': { feed: 'alerts', icon: TriangleAlert, mood: 'caution' },
  'stock.recovered': { feed: 'alerts', icon: CircleCheck, mood: 'good' },
};

function typesIn(feed: Feed): string[] {
  return Object.entries(EVENTS).flatMap(([type, event]) =>
    feed === 'all' || event.feed === feed ? type : [],
  );
}

function FeedRow({ record }: { record: Activity }): ReactElement {
  const { open } = useScreens();
  const { narrow } = useLayout();
  const { type, subject, title, detail, actorId, actorName, orderId, at } = record;
  const { icon = ActivityIcon, mood } = EVENTS[type] ?? {};
  const when = useInstantWords()(at);
  const openItem =
    subject.kind === 'item' ? () => open('Stock', { itemId: subject.id }) : undefined;
  return (
    <ListRow
      title={dotted(subject.name, title)}
      subtitle={dotted(narrow && when, actorId && actorName, detail)}
      before={<IconTile icon={icon} mood={mood} size={38} />}
      after={!narrow && <Txt kind="small">{when}</Txt>}
      onPress={orderId ? () => open('Order', { orderId }) : openItem}
    />
  );
}

export function ActivityView({ range, feed }: ViewProps): ReactElement {
  const { setParams } = useScreens();
  return (
    <>
      <Chips
        label="Show"
        scrolls
        options={optionsOf(FEED_NAMES)}
        value={feed}
        onChange={chosen => setParams({ feed: chosen })}
      />
      <TablePanel label="Activity">
        <Txt kind="heading" role="heading" aria-level={2} style={styles.heading}>
          Latest first
        </Txt>
        <PagedList
          list={useFeed(range, typesIn(feed))}
          empty={
            <StateMessage
              icon={ActivityIcon}
              title="Nothing in these dates"
              advice="Orders, decisions, shipments and alerts appear here as they happen."
            />
          }
        >
          {record => <FeedRow record={record} />}
        </PagedList>
      </TablePanel>
    </>
  );
}

export function ActivityExport({ range, feed }: ViewProps): ReactElement {
  const { organisation } = useMembership();
  const records = activityOf(organisation, range, typesIn(feed));
  return (
    <ExportButton
      table={async () => activitySheet(range, await readForExport(records), organisation)}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, paddingBottom: space.ms } });
