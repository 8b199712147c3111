import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { Row, TapCard, Txt } from '../../../common/ui';
import { space } from '../../../theme';

interface Props {
  order: Order;
  subtitle: string;
  chosen: boolean;
  onPress: () => void;
  /** The last line: pills and dates. */
  children: ReactNode;
}

export function OrderCard({ order, subtitle, children, ...card }: Props): ReactElement {
  return (
    <TapCard {...card} style={styles.card}>
      <Row>
        <Txt kind="strong" grow>
          Order {order.number}
        </Txt>
        <Txt kind="strong">{formatAmount(order.total, order.currency)}</Txt>
      </Row>
      <Txt kind="small" numberOfLines={1}>
        {subtitle}
      </Txt>
      <Row gap="sm" wrap style={styles.marks}>
        {children}
      </Row>
    </TapCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: space.ms },
  marks: { marginTop: space.xs },
});
