import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isLowStock, type Item } from '../../../../domain/catalog/item';
import { formatUnitPrice } from '../../../../domain/money/format';
import { Column, Picture, Pill, Row, TapCard, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import { stockWords } from './stockWords';

interface Props {
  item: Item;
  currency: string;
  nameLines: number;
  onOpen: (item: Item) => void;
}

export const ItemCard = memo(function ItemCard({
  item,
  currency,
  nameLines,
  onOpen,
}: Props): ReactElement {
  return (
    <TapCard onPress={() => onOpen(item)} style={styles.card}>
      <Picture url={item.imageUrls[0]} style={styles.picture} />
      <Column gap="xs" style={styles.words}>
        <Txt kind="strong" numberOfLines={nameLines}>
          {item.name}
        </Txt>
        <Row wrap gap="none" style={styles.figures}>
          <Txt kind="strong" ink="brandText">
            {formatUnitPrice(item.unitPrice, currency)}
          </Txt>
          <Txt kind="small">{stockWords(item)}</Txt>
        </Row>
      </Column>
      <Row gap="xs" wrap style={styles.badges}>
        {isLowStock(item) && <Pill label="Low stock" mood="caution" />}
        {item.templateId !== null && <Pill label="Personalise" mood="info" />}
      </Row>
    </TapCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginHorizontal: space.sm, marginBottom: space.md, padding: space.sm },
  picture: { aspectRatio: 1, padding: 20 },
  words: { flexGrow: 1, justifyContent: 'space-between', padding: space.sm, paddingTop: 10 },
  figures: { justifyContent: 'space-between', columnGap: space.sm },
  badges: { position: 'absolute', top: 14, left: 14, right: 14 },
});
