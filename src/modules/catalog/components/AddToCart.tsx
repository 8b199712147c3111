import { useState, type ReactElement } from 'react';
import { quantitiesByItem } from '../../../../domain/cart/cartEntry';
import { lineProblem } from '../../../../domain/cart/quote';
import { unitPriceAt, type Item } from '../../../../domain/catalog/item';
import { describeQuantityRules } from '../../../../domain/catalog/quantity';
import { LIMITS } from '../../../../domain/limits';
import { lineAmount } from '../../../../domain/money/amounts';
import { formatAmount } from '../../../../domain/money/format';
import { dotted, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { announce, Button, Column, FieldError, Row, Txt } from '../../../common/ui';
import { addToCart, useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { QuantityStepper } from './QuantityStepper';

export function AddToCart({ item }: { item: Item }): ReactElement {
  const { currency } = useMembership().organisation;
  const screens = useScreens();
  const entries = useCartEntries();
  const [qty, setQty] = useState(item.minQty);
  const [tried, setTried] = useState(false);

  const inCart = quantitiesByItem(entries).get(item.id) ?? 0;
  const problem =
    entries.length >= LIMITS.orderLines
      ? `An order has at most ${LIMITS.orderLines} lines`
      : lineProblem(item, qty, qty + inCart)?.message;
  const cost =
    !problem && formatAmount(lineAmount(qty, unitPriceAt(item, qty + inCart), currency), currency);

  const add = (): void => {
    setTried(Boolean(problem));
    if (problem) return;
    const artwork = { personalisation: {}, dataRunId: null };
    addToCart({ itemId: item.id, itemName: item.name, qty, ...artwork }, item);
    announce('Added to cart');
    screens.back();
  };

  return (
    <Column gap="ms">
      <Row>
        <Column gap="none" grow>
          <Txt kind="strong">Quantity</Txt>
          <Txt kind="small">
            {dotted(
              describeQuantityRules(item),
              inCart > 0 && `${formatCount(inCart)} in your cart`,
            )}
          </Txt>
        </Column>
        <QuantityStepper label="Quantity" rules={item} value={qty} onChange={setQty} />
      </Row>
      <FieldError message={tried ? problem : null} />
      <Button label={dotted('Add to cart', cost)} onPress={add} />
    </Column>
  );
}
