import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { invoiceStateOf } from '../../../../domain/invoices/invoice';
import { countUpTo } from '../../../../domain/words';
import { useNow } from '../../../common/hooks/useNow';
import { useScreens } from '../../../common/hooks/useScreens';
import { HomeTile } from '../../home/components/HomeTile';
import { useSoonestDue } from '../hooks/useInvoices';

const MOST_COUNTED = 10;

export function InvoicesTile(): ReactElement {
  const { open } = useScreens();
  const now = useNow();
  const unpaid = useSoonestDue(MOST_COUNTED).data;
  const overdue = unpaid?.filter(invoice => invoiceStateOf(invoice, now) === 'overdue').length;
  const caption = overdue
    ? `${countUpTo(overdue, MOST_COUNTED)} overdue`
    : unpaid && `${countUpTo(unpaid.length, MOST_COUNTED)} unpaid`;
  return (
    <HomeTile
      icon={ReceiptText}
      title="Invoices"
      caption={caption}
      mood={overdue ? 'caution' : 'brand'}
      onPress={() => open('Invoices')}
    />
  );
}
