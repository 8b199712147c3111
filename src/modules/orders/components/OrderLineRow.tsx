import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount, formatUnitPrice } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { isPersonalised, type OrderLine } from '../../../../domain/orders/orderLine';
import { dotted, formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { ListRow, Thumbnail, Txt } from '../../../common/ui';
import { space } from '../../../theme';
import { OrderLineProof, OrderLineWording } from '../../personalisation/components/OrderLineProof';
import { PrintFiles } from '../../personalisation/components/PrintFiles';

export function OrderLineRow({ order, line }: { order: Order; line: OrderLine }): ReactElement {
  const { narrow } = useLayout();
  const size = !narrow && order.lines.some(isPersonalised) ? 72 : 48;
  return (
    <>
      <ListRow
        title={line.itemName}
        subtitle={dotted(line.sku, `${formatUnitPrice(line.unitPrice, order.currency)} each`)}
        before={
          isPersonalised(line) ? (
            <OrderLineProof order={order} line={line} size={size} />
          ) : (
            <Thumbnail url={line.imageUrl} size={size} />
          )
        }
        after={
          <View style={narrow ? styles.stacked : styles.inLine}>
            <Txt kind="small">× {formatCount(line.qty)}</Txt>
            <Txt kind="strong" style={!narrow && styles.amount}>
              {formatAmount(line.amount, order.currency)}
            </Txt>
          </View>
        }
      >
        {isPersonalised(line) && <OrderLineWording order={order} line={line} />}
      </ListRow>
      <PrintFiles order={order} line={line} />
    </>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end' },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  amount: { minWidth: 84, textAlign: 'right' },
});
