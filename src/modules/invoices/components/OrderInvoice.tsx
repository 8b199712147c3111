import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useScreens } from '../../../common/hooks/useScreens';
import { LinkCard } from '../../../common/ui';
import { useInvoiceOfOrder } from '../hooks/useInvoices';
import { InvoicePill } from './InvoicePill';

export function OrderInvoice({ orderId }: { orderId: string }): ReactElement | null {
  const screens = useScreens();
  const invoice = useInvoiceOfOrder(orderId);
  if (!invoice) return null;
  return (
    <LinkCard
      icon={ReceiptText}
      title={`Invoice ${invoice.number}`}
      after={<InvoicePill invoice={invoice} />}
      onPress={() => screens.open('Invoice', { invoiceId: invoice.id })}
    />
  );
}
