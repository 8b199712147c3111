import type { ReactElement } from 'react';
import type { StockAlert } from '../../../../domain/stock/stockLevel';
import { dotted, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Column, ListRow, Loaded, Panel, Row, Thumbnail, Txt } from '../../../common/ui';
import { useItemRecord } from '../../catalog/hooks/useItemRecords';
import { useOpenAlerts } from '../hooks/useStock';
import { StockPill } from './StockPill';

const MOST_SHOWN = 3;

function AlertRow({ alert: { itemId, itemName } }: { alert: StockAlert }): ReactElement {
  const { open } = useScreens();
  const item = useItemRecord(itemId).data;
  return (
    <ListRow
      title={item?.name ?? itemName}
      subtitle={dotted(
        item && `${formatCount(item.stockOnHand)} free`,
        item && `reorder at ${formatCount(item.reorderPoint)}`,
      )}
      before={<Thumbnail url={item?.imageUrls[0]} />}
      after={item && <StockPill item={item} />}
      onPress={() => open('Stock', { itemId, show: 'alerts' })}
    />
  );
}

/** For an admin's Home. Most days there are none, so it takes no room until it has one to show. */
export function OpenStockAlerts(): ReactElement | null {
  const { open } = useScreens();
  const { pages } = useOpenAlerts();
  if (!pages.error && !pages.data?.rows.length) return null;
  return (
    <Panel role="region" aria-label="Stock alerts">
      <Loaded from={pages} skeleton={{ rows: 1, height: 72 }}>
        {({ rows, hasMore }) => (
          <>
            <Row>
              <Txt kind="heading" role="heading" aria-level={2} grow>
                Stock alerts
              </Txt>
              {rows.length > MOST_SHOWN && (
                <Button
                  label={hasMore ? 'See all' : `See all ${rows.length}`}
                  look="soft"
                  small
                  onPress={() => open('Stock', { show: 'alerts' })}
                />
              )}
            </Row>
            <Column gap="none">
              {rows.slice(0, MOST_SHOWN).map(alert => (
                <AlertRow key={alert.id} alert={alert} />
              ))}
            </Column>
          </>
        )}
      </Loaded>
    </Panel>
  );
}
