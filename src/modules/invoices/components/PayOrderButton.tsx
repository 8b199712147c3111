import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../common/ui';
import { useOfferedMethods } from '../../payments/hooks/useOfferedMethods';
import { useInvoiceOfOrder } from '../hooks/useInvoices';
import { PayInvoiceDialog } from './PayInvoiceDialog';

/** Pays the invoice of an order whose hold lapsed, without leaving the order. */
export function PayOrderButton({ orderId }: { orderId: string }): ReactElement | null {
  const invoice = useInvoiceOfOrder(orderId);
  const takesCards = useOfferedMethods().includes('card');
  const [paying, setPaying] = useState(false);
  if (!invoice || !takesCards) return null;
  return (
    <>
      <Button label="Pay by card" icon={CreditCard} grow online onPress={() => setPaying(true)} />
      {paying && <PayInvoiceDialog invoice={invoice} onClose={() => setPaying(false)} />}
    </>
  );
}
