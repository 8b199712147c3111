import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import { canManageOrder, type Order } from '../../../../domain/orders/order';
import { Notice, Panel, Rule, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { CampaignLink } from '../../campaigns/components/CampaignLink';
import { OrderInvoice } from '../../invoices/components/OrderInvoice';
import { OrderLineRow } from './OrderLineRow';
import { TotalsTable } from './TotalsTable';

/** What was ordered: the lines, the totals, the invoice and the orderer's note. */
export function OrderContents({ order }: { order: Order }): ReactElement {
  const { user } = useMembership();
  const invoiced = order.statusAt.approved !== undefined;
  const credited = formatAmount(order.credited, order.currency);
  return (
    <>
      <CampaignLink order={order} />
      <View>
        {order.lines.map(line => (
          <OrderLineRow key={line.id} order={order} line={line} />
        ))}
        <Rule />
      </View>
      <TotalsTable totals={order} currency={order.currency} />
      {order.credited > 0 && <Notice mood="info" message={`${credited} of this was credited.`} />}
      {invoiced && canManageOrder(user, order) && <OrderInvoice orderId={order.id} />}
      {order.note !== '' && (
        <Panel inset gap="xs">
          <Txt kind="label">Note from {order.userName}</Txt>
          <Txt>{order.note}</Txt>
        </Panel>
      )}
    </>
  );
}
