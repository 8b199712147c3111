import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { Button, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useOfferedMethods } from '../../payments/hooks/useOfferedMethods';
import { PayInvoiceDialog } from './PayInvoiceDialog';
import { PdfDialog } from './PdfDialog';
import { SettlementDialog } from './SettlementDialog';

export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const takesCards = useOfferedMethods().includes('card');
  const [open, setOpen] = useState<'pdf' | 'pay' | 'settle' | null>(null);
  const close = (): void => setOpen(null);
  return (
    <Row wrap gap="sm">
      <Button
        label="PDF"
        icon={FileText}
        look="outline"
        grow
        online
        onPress={() => setOpen('pdf')}
      />
      {invoice.status === 'unpaid' && takesCards && (
        <Button
          label="Pay by card"
          icon={CreditCard}
          look={isAdmin ? 'outline' : 'solid'}
          grow
          online
          onPress={() => setOpen('pay')}
        />
      )}
      {isAdmin && invoice.balance !== 0 && (
        <Button
          label={invoice.refundDue ? 'Record refund' : 'Record payment'}
          grow
          online
          onPress={() => setOpen('settle')}
        />
      )}
      {open === 'pdf' && (
        <PdfDialog
          title={`Invoice ${invoice.number}`}
          request={{ kind: 'invoice', id: invoice.id }}
          onClose={close}
        />
      )}
      {open === 'pay' && <PayInvoiceDialog invoice={invoice} onClose={close} />}
      {open === 'settle' && (
        <SettlementDialog invoices={[invoice]} onClose={close} onDone={close} />
      )}
    </Row>
  );
}
