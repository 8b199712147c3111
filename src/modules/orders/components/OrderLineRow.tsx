import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount, formatUnitPrice } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import type { OrderLine } from '../../../../domain/orders/orderLine';
import { dotted, formatCount } from '../../../../domain/words';
import { ListRow, Thumbnail, Txt } from '../../../common/ui';

export function OrderLineRow({ order, line }: { order: Order; line: OrderLine }): ReactElement {
  return (
    <ListRow
      title={line.itemName}
      subtitle={dotted(line.sku, `${formatUnitPrice(line.unitPrice, order.currency)} each`)}
      before={<Thumbnail url={line.imageUrl} size={48} />}
      after={
        <>
          <Txt kind="small">× {formatCount(line.qty)}</Txt>
          <Txt kind="strong" style={styles.amount}>
            {formatAmount(line.amount, order.currency)}
          </Txt>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ amount: { minWidth: 68, textAlign: 'right' } });
