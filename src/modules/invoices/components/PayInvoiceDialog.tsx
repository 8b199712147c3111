import { useState, type ReactElement } from 'react';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { formatAmount } from '../../../../domain/money/format';
import { payInvoiceCall } from '../../../../domain/payments/contracts';
import { useCall } from '../../../common/hooks/useCall';
import { announce, FormDialog } from '../../../common/ui';
import { CardFields } from '../../payments/components/CardFields';
import { useCardEntry } from '../../payments/hooks/useCardEntry';

interface Props {
  invoice: Invoice;
  onClose: () => void;
}

export function PayInvoiceDialog({ invoice, onClose }: Props): ReactElement {
  const card = useCardEntry();
  // This very payment can clear the balance before its reply arrives, and a retry must not differ.
  const [expectedBalance, setExpectedBalance] = useState(invoice.balance);
  if (invoice.balance > 0 && invoice.balance !== expectedBalance)
    setExpectedBalance(invoice.balance);

  const { send, pending, refusal } = useCall(payInvoiceCall, {
    onRefused: card.noteRefusal,
    onDone() {
      announce(`Invoice ${invoice.number} is paid`);
      onClose();
    },
  });
  const submit = (): void =>
    card.withToken(cardToken => send({ invoiceId: invoice.id, cardToken, expectedBalance }));

  return (
    <FormDialog
      title={`Pay invoice ${invoice.number}`}
      form={{
        submit,
        pending: pending || card.pending,
        dirty: card.dirty,
        problem: card.problem ?? refusal?.message,
      }}
      submitLabel={`Pay ${formatAmount(expectedBalance, invoice.currency)}`}
      onClose={onClose}
    >
      <CardFields card={card} />
    </FormDialog>
  );
}
