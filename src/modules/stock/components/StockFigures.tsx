import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../../../domain/catalog/item';
import { shelfCount } from '../../../../domain/stock/stockLevel';
import { formatCount } from '../../../../domain/words';
import { Panel, Row, Txt } from '../../../common/ui';
import { corner, space } from '../../../theme';

export function StockFigures({ item }: { item: Item }): ReactElement {
  const figures = {
    'Free to order': item.stockOnHand,
    Reserved: item.reserved,
    'On the shelf': shelfCount(item),
    'Reorder point': item.reorderPoint,
  };
  const kind = Object.values(figures).every(figure => figure < 100_000) ? 'title' : 'strong';
  return (
    <Row wrap gap="sm" align="stretch">
      {Object.entries(figures).map(([label, figure]) => (
        <Panel key={label} role="group" aria-label={label} inset gap="none" style={styles.figure}>
          <Txt kind="small">{label}</Txt>
          <Txt kind={kind}>{formatCount(figure)}</Txt>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: 120, padding: space.ms, borderRadius: corner.md },
});
