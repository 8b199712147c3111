import Grid from 'lucide-react-native/icons/grid-3x3';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import type { Estate, StoreRow } from '../../../../../domain/campaigns/allocate';
import { TOO_MANY_STORES } from '../../../../../domain/campaigns/campaign';
import { LIMITS } from '../../../../../domain/limits';
import { countOf } from '../../../../../domain/words';
import { announce, Button, Notice, Panel, Row, StateMessage } from '../../../../common/ui';
import type { CampaignDraft } from '../../hooks/useCampaignDraft';
import type { Outcome } from '../../hooks/useOutcome';
import { withLine, withStores } from '../../services/planEdits';
import { AllocationGrid } from './AllocationGrid';
import type { GridActions } from './GridRow';
import { ShareDialog } from './ShareDialog';
import { StoreDialog } from './StoreDialog';

const MOST_NAMED = 3;

function troubleWords(troubled: StoreRow[]): string {
  const codes = troubled.slice(0, MOST_NAMED).map(row => row.store.storeCode);
  const needs = countOf(troubled.length, 'store needs', 'stores need');
  return `${needs} attention: ${codes.join(', ')}${troubled.length > MOST_NAMED ? '…' : ''}`;
}

interface Props {
  draft: CampaignDraft;
  estate: Estate;
  outcome: Outcome;
  focusedLineId: string | null;
}

export function DraftGrid({ draft, estate, outcome, focusedLineId }: Props): ReactElement {
  const { fields, change } = draft;
  const { grid, troubled } = outcome;
  const [opened, setOpened] = useState<{ storeId: string; lineId?: string } | null>(null);
  const [actions] = useState<GridActions>(() => ({
    openStore: storeId => setOpened({ storeId }),
    openShare: (storeId, lineId) => setOpened({ storeId, lineId }),
  }));
  const [reviewing, setReviewing] = useState(false);
  if (reviewing && troubled.length === 0) setReviewing(false);
  const row = opened && grid.rows.find(({ store }) => store.id === opened.storeId);
  const line = fields.lines.find(({ id }) => id === opened?.lineId);
  const close = (): void => setOpened(null);

  const leaveOut = (rows: StoreRow[]): void => {
    const stores = rows.map(each => each.store);
    change({ stores: withStores(fields.stores, stores, false) });
    announce(`${countOf(stores.length, 'store')} left out`);
    close();
  };

  if (grid.rows.length === 0 || fields.lines.length === 0) {
    return (
      <Panel grow>
        {grid.rows.length === 0 ? (
          <StateMessage
            icon={StoreIcon}
            title="No stores take part yet"
            advice="Under Stores, loosen the rule or pick some by hand."
          />
        ) : (
          <StateMessage
            icon={Grid}
            title={`${countOf(grid.rows.length, 'store')} and nothing to send yet`}
            advice="Add items, and this grid shows what each store gets as you change the rules."
          />
        )}
      </Panel>
    );
  }

  return (
    <Panel grow>
      {grid.rows.length > LIMITS.campaignLocations && (
        <Notice mood="danger" message={TOO_MANY_STORES} />
      )}
      {troubled.length > 0 && !reviewing && (
        <Notice
          mood="caution"
          message={troubleWords(troubled)}
          action={
            <Button label="Show them" look="outline" small onPress={() => setReviewing(true)} />
          }
        />
      )}
      {reviewing && (
        <Row gap="sm" wrap>
          <Button
            label="Show every store"
            look="outline"
            small
            onPress={() => setReviewing(false)}
          />
          <Button
            label={`Leave out ${countOf(troubled.length, 'store')}`}
            look="soft"
            small
            onPress={() => leaveOut(troubled)}
          />
        </Row>
      )}
      <AllocationGrid
        name={fields.name.trim() || 'Campaign'}
        grid={grid}
        rows={reviewing ? troubled : grid.rows}
        focusedLineId={focusedLineId}
        actions={actions}
      />
      {row && line && (
        <ShareDialog
          store={row.store}
          line={line}
          estate={estate}
          onChange={changed => change(withLine(fields, changed))}
          onClose={close}
        />
      )}
      {row && !line && (
        <StoreDialog
          row={row}
          lines={fields.lines}
          estate={estate}
          onLeaveOut={() => leaveOut([row])}
          onClose={close}
        />
      )}
    </Panel>
  );
}
