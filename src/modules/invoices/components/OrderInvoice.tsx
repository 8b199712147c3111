import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScreens } from '../../../common/hooks/useScreens';
import { TapCard, Txt } from '../../../common/ui';
import { corner, space, useTheme } from '../../../theme';
import { useInvoiceOfOrder } from '../hooks/useInvoices';
import { InvoicePill } from './InvoicePill';

/** The way from an order to its invoice. */
export function OrderInvoice({ orderId }: { orderId: string }): ReactElement | null {
  const theme = useTheme();
  const screens = useScreens();
  const invoice = useInvoiceOfOrder(orderId);
  if (!invoice) return null;
  return (
    <TapCard style={styles.link} onPress={() => screens.open('Invoice', { invoiceId: invoice.id })}>
      <ReceiptText size={20} color={theme.brandText} />
      <Txt kind="strong" grow>
        Invoice {invoice.number}
      </Txt>
      <InvoicePill invoice={invoice} />
      <ChevronRight size={20} color={theme.quiet} />
    </TapCard>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.ms,
    borderRadius: corner.md,
  },
});
