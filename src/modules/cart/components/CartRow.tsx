import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CartEntry } from '../../../../domain/cart/cartEntry';
import type { QuotedLine } from '../../../../domain/cart/quote';
import { quantityField } from '../../../../domain/fields';
import { formatAmount, formatUnitPrice } from '../../../../domain/money/format';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { FieldError, IconButton, ListRow, Row, Thumbnail, Txt } from '../../../common/ui';
import { putInCart, useCart } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { space } from '../../../theme';
import { QuantityStepper } from '../../catalog/components/QuantityStepper';

interface Props {
  entry: CartEntry;
  line: QuotedLine;
}

export function CartRow({ entry, line }: Props): ReactElement {
  const { currency } = useMembership().organisation;
  const { narrow } = useLayout();
  const { item, itemName } = line;
  const seenPrice = useCart(cart => cart.seenPrices[line.itemId]);
  const price = (unitPrice: number): string => formatUnitPrice(unitPrice, currency);

  // What cannot be stored, such as an empty box, is shown only until the box is left.
  const [unstorable, setUnstorable] = useState<number | null>(null);
  const changeQty = (qty: number): void => {
    const storable = quantityField.safeParse(qty).success;
    setUnstorable(storable ? null : qty);
    if (storable) putInCart({ ...entry, qty });
  };

  const controls = item && (
    <Row style={narrow && styles.under}>
      <QuantityStepper
        label={`Quantity of ${itemName}`}
        rules={item}
        value={unstorable ?? line.qty}
        onChange={changeQty}
        onBlur={() => setUnstorable(null)}
      />
      <Txt kind="strong" style={styles.amount}>
        {formatAmount(line.amount, currency)}
      </Txt>
    </Row>
  );

  return (
    <ListRow
      title={itemName}
      subtitle={item ? dotted(item.sku, `${price(line.unitPrice)} each`) : undefined}
      before={<Thumbnail url={item?.imageUrls[0]} size={narrow ? 52 : 66} />}
      after={
        <Row gap="xs">
          {!narrow && controls}
          <IconButton
            label={`Remove ${itemName}`}
            icon={Trash}
            onPress={() => putInCart({ ...entry, removed: true })}
          />
        </Row>
      }
    >
      {item && seenPrice !== undefined && seenPrice !== item.unitPrice && (
        <Txt kind="small" ink="caution">
          Price changed from {price(seenPrice)} to {price(item.unitPrice)}
        </Txt>
      )}
      <FieldError message={line.problem?.message} />
      {narrow && controls}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  under: { marginTop: space.sm },
  amount: { minWidth: 72, textAlign: 'right' },
});
