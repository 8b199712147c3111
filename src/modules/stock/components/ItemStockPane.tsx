import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../../../domain/catalog/item';
import { ADJUSTMENT_KINDS, type AdjustmentKind } from '../../../../domain/stock/adjustment';
import { countOf, dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import {
  Button,
  Column,
  IconButton,
  Loaded,
  Notice,
  PagedList,
  Row,
  StateMessage,
  Thumbnail,
  Txt,
} from '../../../common/ui';
import { space } from '../../../theme';
import { ItemEditor } from '../../catalog/components/editor/ItemEditor';
import { useItemRecord } from '../../catalog/hooks/useItemRecords';
import { useStockHistory } from '../hooks/useStock';
import { AdjustStockDialog } from './AdjustStockDialog';
import { ADJUSTMENT_WORDS, CHANGE_ICONS } from './stockChangeLooks';
import { StockEntryRow } from './StockEntryRow';
import { StockFigures } from './StockFigures';
import { StockPill } from './StockPill';

const NO_HISTORY = (
  <StateMessage
    icon={Clock}
    mood="neutral"
    title="No changes yet"
    advice="Receipts, counts, write-offs and orders are listed here."
  />
);

function Summary({ item }: { item: Item }): ReactElement {
  const missing = countOf(item.shortfall, 'reserved unit');
  return (
    <Column style={styles.summary}>
      {item.stocked ? (
        <StockFigures item={item} />
      ) : (
        <Notice mood="info" message="This item is made to order, so it has no stock." />
      )}
      {item.stocked && item.shortfall > 0 && (
        <Notice mood="caution" message={`The shelf lacks ${missing}. Receipts fill that first.`} />
      )}
      <Txt kind="heading" role="heading" aria-level={3}>
        History
      </Txt>
    </Column>
  );
}

function ItemStock({ item }: { item: Item }): ReactElement {
  const { narrow } = useLayout();
  const history = useStockHistory(item.id);
  const [dialog, setDialog] = useState<AdjustmentKind | 'edit' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <Column role="region" aria-label="Item stock" grow>
      <Row>
        <Thumbnail url={item.imageUrls[0]} />
        <Column gap="xs" grow>
          <Txt kind="title" role="heading" aria-level={2} numberOfLines={2}>
            {item.name}
          </Txt>
          <Row wrap gap="sm">
            <Txt kind="small" numberOfLines={1}>
              {dotted(
                item.sku,
                item.binLocation && `Bin ${item.binLocation}`,
                !item.active && 'Archived',
              )}
            </Txt>
            <StockPill item={item} />
          </Row>
        </Column>
        <IconButton
          label="Edit item"
          icon={Pencil}
          look="quiet"
          onPress={() => setDialog('edit')}
        />
      </Row>
      <PagedList list={history} header={<Summary item={item} />} empty={NO_HISTORY}>
        {entry => <StockEntryRow entry={entry} />}
      </PagedList>
      {item.stocked && (
        <Row wrap gap="sm">
          {ADJUSTMENT_KINDS.map(kind => (
            <Button
              key={kind}
              label={ADJUSTMENT_WORDS[kind].action}
              icon={narrow ? undefined : CHANGE_ICONS[kind]}
              look={kind === 'receive' ? 'solid' : 'outline'}
              small={narrow}
              grow
              online
              onPress={() => setDialog(kind)}
            />
          ))}
        </Row>
      )}
      {dialog === 'edit' ? (
        <ItemEditor item={item} onClose={close} />
      ) : (
        dialog && <AdjustStockDialog item={item} kind={dialog} onClose={close} />
      )}
    </Column>
  );
}

/** One item's stock and its history, live. */
export function ItemStockPane({ itemId }: { itemId: string }): ReactElement {
  return (
    <Loaded from={useItemRecord(itemId)} skeleton={{ rows: 5, height: 72 }}>
      {item => <ItemStock item={item} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.sm } });
