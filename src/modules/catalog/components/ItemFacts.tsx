import type { ReactElement } from 'react';
import { isLowStock, type Item } from '../../../../domain/catalog/item';
import { formatUnitPrice } from '../../../../domain/money/format';
import { formatCount } from '../../../../domain/words';
import { Column, Pill, Row, Rule, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { stockWords } from './stockWords';

/** A page's title can cut off a name longer than this. */
const LONG_NAME = 44;

export function ItemFacts({ item }: { item: Item }): ReactElement {
  const { currency } = useMembership().organisation;
  return (
    <Column gap="ms">
      <Txt kind="heading" role="heading" aria-level={2}>
        Details
      </Txt>
      {item.name.length > LONG_NAME && <Txt>{item.name}</Txt>}
      {item.description ? <Txt ink="quiet">{item.description}</Txt> : null}
      <Rule />
      <Row gap="sm">
        <Txt ink="quiet" grow>
          Stock
        </Txt>
        {isLowStock(item) && item.stockOnHand > 0 && <Pill label="Low stock" mood="caution" />}
        <Txt kind="strong">{stockWords(item)}</Txt>
      </Row>
      {item.priceBreaks.map(({ fromQty, unitPrice }) => (
        <Row key={fromQty}>
          <Txt ink="quiet" grow>
            {formatCount(fromQty)} or more
          </Txt>
          <Txt kind="strong">{formatUnitPrice(unitPrice, currency)} each</Txt>
        </Row>
      ))}
    </Column>
  );
}
