import mapValues from 'lodash/mapValues';
import Upload from 'lucide-react-native/icons/upload';
import { useDeferredValue, useState, type ReactElement } from 'react';
import {
  MOST_IN_A_QUEUE,
  ordersMatching,
  QUEUES,
  type Queue,
} from '../../../../domain/fulfilment/queues';
import { formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, Loaded, NoMatches, Notice, Page, StateMessage } from '../../../common/ui';
import { BulkActions } from '../components/BulkActions';
import { QueueList } from '../components/QueueList';
import { QUEUE_LOOKS } from '../components/queueLooks';
import { QueueTabs } from '../components/QueueTabs';
import { SlipSearch } from '../components/SlipSearch';
import { useQueues } from '../hooks/useDesk';

const CUT_SHORT = `These are the oldest ${formatCount(MOST_IN_A_QUEUE)} orders. More appear as you deal with them.`;

export function DeskScreen(params: ScreenParams['Shipments']): ReactElement {
  const screens = useScreens();
  const { narrow } = useLayout();
  const queues = useQueues();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  const queue = QUEUES.find(each => each === params.queue) ?? 'toProduce';
  const matches = mapValues(
    queues,
    ({ data }) => data && { ...data, orders: ordersMatching(data.orders, search) },
  );
  const chosenIn = (each: Queue) => matches[each]?.orders.filter(({ id }) => ticked.has(id)) ?? [];
  const show = (next: Queue): void => {
    setTicked(new Set());
    screens.setParams({ queue: next });
  };
  // The orders stay ticked, since their papers come next.
  const followIntoProduction = (): void => {
    if (chosenIn('inProduction').length > 0) screens.setParams({ queue: 'inProduction' });
  };
  const empty = search ? (
    <NoMatches onClear={() => setTyped('')} />
  ) : (
    <StateMessage {...QUEUE_LOOKS[queue]} />
  );

  return (
    <Page
      title="Shipments"
      back
      actions={
        <Button
          label="Import tracking"
          icon={narrow ? undefined : Upload}
          look="outline"
          small={narrow}
          online
          onPress={() => screens.open('Import', { kind: 'tracking' })}
        />
      }
    >
      <QueueTabs queues={matches} value={queue} onChange={show} />
      <SlipSearch value={typed} onChange={setTyped} />
      {matches[queue]?.cutShort && <Notice mood="info" message={CUT_SHORT} />}
      <Column grow>
        <Loaded
          from={{ ...queues[queue], data: matches[queue] }}
          skeleton={{ rows: 5, height: 64 }}
        >
          {({ orders }) =>
            orders.length === 0 ? (
              empty
            ) : (
              <QueueList
                key={queue}
                queue={queue}
                orders={orders}
                ticked={ticked}
                onTick={setTicked}
              />
            )
          }
        </Loaded>
      </Column>
      <BulkActions queue={queue} orders={chosenIn(queue)} onStarted={followIntoProduction} />
    </Page>
  );
}
