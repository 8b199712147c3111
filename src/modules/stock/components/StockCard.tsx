import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../../../domain/catalog/item';
import type { StockAlert } from '../../../../domain/stock/stockLevel';
import { formatCount } from '../../../../domain/words';
import { Column, Row, TapCard, Thumbnail, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import { useItemRecord } from '../../catalog/hooks/useItemRecords';
import { StockPill } from './StockPill';

interface Choosable {
  chosen: boolean;
  onPress: () => void;
}

interface Props extends Choosable {
  item: Item | null | undefined;
  /** Shown until the item has been read. */
  name?: string;
}

export function StockCard({ item, name, ...card }: Props): ReactElement {
  return (
    <TapCard {...card} style={styles.card}>
      <Thumbnail url={item?.imageUrls[0]} />
      <Column gap="xs" grow>
        <Txt kind="strong" numberOfLines={2}>
          {item?.name ?? name}
        </Txt>
        {item && (
          <Row wrap gap="sm">
            <Txt kind="small">{formatCount(item.stockOnHand)} free</Txt>
            <StockPill item={item} />
          </Row>
        )}
      </Column>
    </TapCard>
  );
}

/** An alert holds the level that raised it, so today's comes from the item. */
export function AlertCard({ alert, ...card }: Choosable & { alert: StockAlert }): ReactElement {
  return <StockCard {...card} item={useItemRecord(alert.itemId).data} name={alert.itemName} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    marginBottom: space.sm,
  },
});
