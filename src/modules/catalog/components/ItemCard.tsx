import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLowStock, type Item } from '../../../../domain/catalog/item';
import { formatUnitPrice } from '../../../../domain/money/format';
import { Picture, Pill, Row, TapCard, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import { stockWords } from './stockWords';

interface Props {
  item: Item;
  currency: string;
  nameLines: number;
  onOpen: (item: Item) => void;
}

function Badges({ item }: Pick<Props, 'item'>): ReactElement | null {
  const [low, templated] = [isLowStock(item), item.templateId !== null];
  if (!low && !templated) return null;
  return (
    <Row gap="xs" wrap style={styles.badges}>
      {low && <Pill label="Low stock" mood="caution" />}
      {templated && <Pill label="Personalise" mood="info" />}
    </Row>
  );
}

export const ItemCard = memo(function ItemCard(props: Props): ReactElement {
  const { item, currency, nameLines, onOpen } = props;
  return (
    <TapCard onPress={() => onOpen(item)} style={styles.card}>
      <Picture url={item.imageUrls[0]} style={styles.picture} />
      <Txt kind="strong" numberOfLines={nameLines} style={styles.name}>
        {item.name}
      </Txt>
      <View style={styles.figures}>
        <Txt kind="strong" ink="brandText">
          {formatUnitPrice(item.unitPrice, currency)}
        </Txt>
        <Txt kind="small" style={styles.stock}>
          {stockWords(item)}
        </Txt>
      </View>
      <Badges item={item} />
    </TapCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginHorizontal: space.sm, marginBottom: space.md, padding: space.sm },
  picture: { aspectRatio: 1, padding: 20 },
  name: { marginHorizontal: space.sm, marginTop: 10, marginBottom: 'auto' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    padding: space.sm,
    paddingTop: space.xs,
  },
  stock: { flexShrink: 1 },
  badges: { position: 'absolute', top: 14, left: 14, right: 14 },
});
