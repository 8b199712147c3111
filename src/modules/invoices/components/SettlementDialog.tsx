import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { recordSettlementCall } from '../../../../domain/invoices/contracts';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { formatAmount } from '../../../../domain/money/format';
import { countOf } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, DayField, FormDialog, TextField, Txt } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';

interface Props {
  invoices: Invoice[];
  onClose: () => void;
  onDone: () => void;
}

export function SettlementDialog({ invoices: live, onClose, onDone }: Props): ReactElement {
  const { currency } = useMembership().organisation;
  const today = useToday();
  // The sum on show is the sum that is sent, whatever happens to the invoices meanwhile.
  const [invoices] = useState(live);
  const sum = sumBy(invoices, invoice => invoice.balance);
  const kind = sum < 0 ? 'refund' : 'payment';
  const which = invoices.length === 1 ? invoices[0]?.number : countOf(invoices.length, 'invoice');
  const amount = formatAmount(Math.abs(sum), currency);

  const balances = invoices.map(({ id, balance }) => ({ id, expectedBalance: balance }));
  const form = useCallForm(
    recordSettlementCall,
    { invoices: balances, day: today, reference: '' },
    () => {
      announce(`A ${kind} of ${amount} was recorded`);
      onDone();
    },
  );
  return (
    <FormDialog
      title={`Record ${kind}`}
      form={form}
      submitLabel={`Record ${amount}`}
      onClose={onClose}
    >
      <Txt>
        This settles {which} with a {kind} of {amount} made outside Cropmark. It cannot be undone.
      </Txt>
      <DayField label="Date" latest={today} {...form.bind('day')} />
      <TextField
        label="Reference"
        aside="Optional"
        hint="A bank or journal reference. It is printed on the invoice."
        {...form.bind('reference')}
      />
    </FormDialog>
  );
}
