import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { formatAmount, formatUnitPrice } from '../../../../domain/money/format';
import { formatDay } from '../../../../domain/time/format';
import { dotted, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { DetailPane, LinkCard, ListRow, Loaded, Panel, Rule, Txt } from '../../../common/ui';
import { TotalsTable } from '../../orders/components/TotalsTable';
import { useInvoice } from '../hooks/useInvoices';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoicePill } from './InvoicePill';
import { InvoiceStatement } from './InvoiceStatement';

function InvoiceLines({ invoice: { lines, currency } }: { invoice: Invoice }): ReactElement {
  return (
    <View>
      {lines.map(({ id, itemName, sku, qty, unitPrice, amount }) => (
        <ListRow
          key={id}
          title={itemName}
          subtitle={dotted(sku, `${formatCount(qty)} × ${formatUnitPrice(unitPrice, currency)}`)}
          after={<Txt kind="strong">{formatAmount(amount, currency)}</Txt>}
        />
      ))}
      <Rule />
    </View>
  );
}

/** One invoice, live. */
export function InvoiceDetail({ invoiceId }: { invoiceId: string }): ReactElement {
  const screens = useScreens();
  return (
    <Loaded from={useInvoice(invoiceId)} skeleton={{ rows: 5, height: 72 }}>
      {invoice => (
        <DetailPane
          key={invoice.id}
          noun="Invoice"
          number={invoice.number}
          status={<InvoicePill invoice={invoice} />}
          caption={dotted(
            `Issued ${formatDay(invoice.issuedDay)}`,
            `Due ${formatDay(invoice.dueDay)}`,
          )}
          actions={<InvoiceActions invoice={invoice} />}
        >
          <InvoiceLines invoice={invoice} />
          <TotalsTable totals={{ ...invoice, total: invoice.amount }} currency={invoice.currency} />
          <InvoiceStatement invoice={invoice} />
          {invoice.status === 'unpaid' && invoice.paymentInstructions !== '' && (
            <Panel inset gap="xs">
              <Txt kind="label">How to pay</Txt>
              <Txt selectable>{invoice.paymentInstructions}</Txt>
            </Panel>
          )}
          <InvoiceFacts invoice={invoice} />
          <LinkCard
            icon={Package}
            title={`Order ${invoice.orderNumber}`}
            onPress={() => screens.open('Order', { orderId: invoice.orderId })}
          />
        </DetailPane>
      )}
    </Loaded>
  );
}
