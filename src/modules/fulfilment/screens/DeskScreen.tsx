import Upload from 'lucide-react-native/icons/upload';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { QUEUES, type Queue } from '../../../../domain/fulfilment/queues';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, Loaded, NoMatches, Page, StateMessage } from '../../../common/ui';
import { BulkActions } from '../components/BulkActions';
import { QueueList } from '../components/QueueList';
import { QUEUE_LOOKS } from '../components/queueLooks';
import { QueueTabs } from '../components/QueueTabs';
import { SlipSearch } from '../components/SlipSearch';
import { useQueues } from '../hooks/useDesk';
import { useTicks } from '../hooks/useTicks';

export function DeskScreen(params: ScreenParams['Shipments']): ReactElement {
  const screens = useScreens();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const queues = useQueues(search);
  const queue = QUEUES.find(each => each === params.queue) ?? 'toProduce';
  const shown = queues[queue];
  const ticks = useTicks(shown);
  // Papers made before the rest is read would leave ticked orders out.
  const chosen = shown.extending ? [] : (shown.data?.orders.filter(ticks.has) ?? []);

  const show = (next: Queue): void => {
    ticks.clear();
    screens.setParams({ queue: next });
  };
  // The orders stay ticked, since their papers come next.
  const followIntoProduction = (): void => {
    queues.inProduction.showAll();
    screens.setParams({ queue: 'inProduction' });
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
          icon={Upload}
          look="outline"
          online
          onPress={() => screens.open('Import', { kind: 'tracking' })}
        />
      }
    >
      <QueueTabs queues={queues} value={queue} onChange={show} />
      <SlipSearch value={typed} onChange={setTyped} />
      <Column grow>
        <Loaded from={shown} skeleton={{ rows: 5, height: 64 }}>
          {({ orders, reach }) =>
            orders.length === 0 && reach === null ? (
              empty
            ) : (
              <QueueList
                key={queue}
                queue={queue}
                orders={orders}
                reach={reach}
                ticks={ticks}
                extending={shown.extending}
                showMore={shown.showMore}
              />
            )
          }
        </Loaded>
      </Column>
      <BulkActions queue={queue} orders={chosen} onStarted={followIntoProduction} />
    </Page>
  );
}
