import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CartEntry } from '../../../../domain/cart/cartEntry';
import type { QuotedLine } from '../../../../domain/cart/quote';
import type { Item } from '../../../../domain/catalog/item';
import { quantityField } from '../../../../domain/fields';
import { formatAmount, formatUnitPrice } from '../../../../domain/money/format';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { FieldError, IconButton, ListRow, Row, Tap, Thumbnail, Txt } from '../../../common/ui';
import { putInCart, seenPriceOf, useCart } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { space } from '../../../theme';
import { QuantityStepper } from '../../catalog/components/QuantityStepper';
import { ProofThumbnail } from '../../personalisation/components/ProofThumbnail';
import { useCartArtwork, type CartArtwork } from '../../personalisation/hooks/useCartArtwork';

interface Props {
  entry: CartEntry;
  line: QuotedLine;
  /** The item's sum over all lines. */
  itemQty: number;
  onRemove: (entry: CartEntry) => void;
}

function LineRow({
  entry,
  line,
  itemQty,
  onRemove,
  own,
}: Props & { own?: CartArtwork }): ReactElement {
  const { currency } = useMembership().organisation;
  const { open } = useScreens();
  const { narrow } = useLayout();
  const { item, itemName } = line;
  const seenPrice = useCart(cart => item && seenPriceOf(cart, item, itemQty));
  const price = (unitPrice: number): string => formatUnitPrice(unitPrice, currency);

  // What cannot be stored, such as an empty box, is shown only until the box is left.
  const [unstorable, setUnstorable] = useState<number | null>(null);
  const changeQty = (qty: number): void => {
    const storable = quantityField.safeParse(qty).success;
    setUnstorable(storable ? null : qty);
    if (storable) putInCart({ ...entry, qty });
  };

  const edit = (): void => open('Item', { itemId: entry.itemId, lineId: entry.id });
  const size = narrow ? 52 : 66;

  const controls = item && (
    <Row wrap={narrow} style={narrow && styles.under}>
      <QuantityStepper
        label={`Quantity of ${itemName}`}
        rules={own?.rules ?? item}
        value={unstorable ?? line.qty}
        onChange={changeQty}
        onBlur={() => setUnstorable(null)}
      />
      <Txt kind="strong" style={!narrow && styles.amount}>
        {formatAmount(line.amount, currency)}
      </Txt>
    </Row>
  );

  return (
    <ListRow
      title={itemName}
      subtitle={item ? dotted(item.sku, `${price(line.unitPrice)} each`) : undefined}
      before={
        own ? (
          <Tap aria-label={`Edit ${itemName}`} onPress={edit} style={styles.proof}>
            <ProofThumbnail artwork={own.artwork} values={entry.personalisation} size={size} />
            <Txt kind="label" ink="brandText">
              Edit
            </Txt>
          </Tap>
        ) : (
          <Thumbnail url={item?.imageUrls[0]} size={size} />
        )
      }
      after={
        <Row gap="xs">
          {!narrow && controls}
          <IconButton label={`Remove ${itemName}`} icon={Trash} onPress={() => onRemove(entry)} />
        </Row>
      }
    >
      {own?.summary ? (
        <Txt kind="small" ink="text" numberOfLines={2}>
          {own.summary}
        </Txt>
      ) : null}
      {seenPrice !== null && seenPrice !== line.unitPrice && (
        <Txt kind="small" ink="caution">
          Price changed from {price(seenPrice)} to {price(line.unitPrice)}
        </Txt>
      )}
      <FieldError message={own?.problem ?? line.problem?.message} />
      {narrow && controls}
    </ListRow>
  );
}

function PersonalisedRow({ item, ...row }: Props & { item: Item }): ReactElement {
  return <LineRow {...row} own={useCartArtwork(item, row.entry)} />;
}

export function CartRow(row: Props): ReactElement {
  const { item } = row.line;
  return item?.templateId ? <PersonalisedRow {...row} item={item} /> : <LineRow {...row} />;
}

const styles = StyleSheet.create({
  proof: { alignItems: 'center', gap: 2 },
  under: { marginTop: space.sm },
  amount: { minWidth: 84, textAlign: 'right' },
});
