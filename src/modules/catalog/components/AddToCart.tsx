import { useEffect, useState, type ReactElement } from 'react';
import {
  quantitiesByItem,
  textProblem,
  type CartEntry,
  type Selection,
} from '../../../../domain/cart/cartEntry';
import { lineProblem } from '../../../../domain/cart/quote';
import { unitPriceAt, type Item } from '../../../../domain/catalog/item';
import { describeQuantityRules } from '../../../../domain/catalog/quantity';
import { LIMITS } from '../../../../domain/limits';
import { lineAmount } from '../../../../domain/money/amounts';
import { formatAmount } from '../../../../domain/money/format';
import { copiesRules } from '../../../../domain/personalisation/copies';
import type { DataRun } from '../../../../domain/personalisation/dataRun';
import { countOf, dotted, formatCount } from '../../../../domain/words';
import { announce, Button, Column, FieldError, Row, Txt } from '../../../common/ui';
import { addToCart, putInCart, useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { QuantityStepper } from './QuantityStepper';

export type ChosenArtwork = Pick<Selection, 'personalisation' | 'dataRunId'>;

const ONE_COPY = { minQty: 1, qtyStep: 1, maxQtyPerOrder: 1 };

interface Props {
  item: Item;
  /** The line to change, in place of adding one. */
  entry: CartEntry | undefined;
  /** With one, what is counted is the copies of each row. */
  run?: DataRun;
  /** Gives the artwork, or says why it cannot be ordered yet. */
  chooseArtwork?: () => ChosenArtwork | string;
  /** Reports each edit of the artwork, after which that answer no longer stands. */
  watchArtwork?: (onEdit: () => void) => () => void;
  /** The artwork is still being loaded or checked. */
  waiting?: boolean;
  onSaved: () => void;
}

export function AddToCart(props: Props): ReactElement {
  const { item, entry, run, chooseArtwork, watchArtwork, waiting, onSaved } = props;
  const { currency } = useMembership().organisation;
  const others = useCartEntries().filter(({ id }) => id !== entry?.id);
  const setSize = run?.setSize ?? 1;
  const rules = run ? copiesRules(item, setSize) : item;
  const [count, setCount] = useState(
    entry && entry.qty % setSize === 0 ? entry.qty / setSize : (rules ?? ONE_COPY).minQty,
  );
  const [artworkProblem, setArtworkProblem] = useState<string | null>(null);
  useEffect(() => watchArtwork?.(() => setArtworkProblem(null)), [watchArtwork]);

  const qty = count * setSize;
  const inCart = quantitiesByItem(others).get(item.id) ?? 0;
  function findProblem(): string | undefined {
    if (others.length >= LIMITS.orderLines)
      return `An order has at most ${LIMITS.orderLines} lines`;
    if (rules) return lineProblem(item, qty, qty + inCart)?.message;
    const allowed = `this item is ordered from ${describeQuantityRules(item)}`;
    return `No number of copies suits ${countOf(setSize, 'row')}: ${allowed}. Add or remove rows`;
  }
  const problem = findProblem();
  // What is wrong from the start, such as no stock, is said at once. A typed quantity waits for Add.
  const [showsProblem, setShowsProblem] = useState(Boolean(problem));
  const cost =
    !problem && formatAmount(lineAmount(qty, unitPriceAt(item, qty + inCart), currency), currency);

  const save = (): void => {
    const artwork = chooseArtwork?.() ?? { personalisation: {}, dataRunId: null };
    const fault = typeof artwork === 'string' ? artwork : textProblem(artwork);
    setShowsProblem(Boolean(problem));
    setArtworkProblem(fault);
    if (problem || fault || typeof artwork === 'string') return;
    const selection = { itemId: item.id, itemName: item.name, qty, ...artwork };
    if (entry) putInCart({ ...entry, ...selection });
    else addToCart(selection, item);
    announce(entry ? 'Cart updated' : 'Added to cart');
    onSaved();
  };

  const label = run ? 'Copies of each' : 'Quantity';
  return (
    <Column gap="ms">
      <Row>
        <Column gap="none" grow>
          <Txt kind="strong">{label}</Txt>
          <Txt kind="small">
            {dotted(
              rules && describeQuantityRules(rules),
              inCart > 0 && `${formatCount(inCart)} ${entry ? 'more ' : ''}in your cart`,
            )}
          </Txt>
          {run && qty > 0 && <Txt kind="small">{countOf(qty, 'piece')} in all</Txt>}
        </Column>
        <QuantityStepper
          label={label}
          rules={rules ?? ONE_COPY}
          value={count}
          onChange={setCount}
        />
      </Row>
      <FieldError message={artworkProblem ?? (showsProblem || !rules ? problem : null)} />
      <Button
        label={dotted(entry ? 'Save to cart' : 'Add to cart', cost)}
        disabled={waiting}
        onPress={save}
      />
    </Column>
  );
}
