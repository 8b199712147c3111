import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CreditNote, Invoice } from '../../../../domain/invoices/invoice';
import { balanceLabel, creditRow, transferRows } from '../../../../domain/invoices/statement';
import { formatAmount } from '../../../../domain/money/format';
import { ListRow, Loaded, Txt } from '../../../common/ui';
import { useTheme } from '../../../theme';
import { useCreditNotes } from '../hooks/useInvoices';
import { PdfDialog } from './PdfDialog';

function CreditNoteRows({ orderId }: { orderId: string }): ReactElement {
  const theme = useTheme();
  const [opened, setOpened] = useState<CreditNote | null>(null);
  return (
    <>
      <Loaded from={useCreditNotes(orderId)} skeleton={{ rows: 1, height: 56 }}>
        {notes =>
          notes.map(note => (
            <ListRow
              key={note.id}
              title={creditRow(note).title}
              subtitle={creditRow(note).detail}
              after={
                <>
                  <FileText size={20} color={theme.brandText} />
                  <Txt>{formatAmount(-note.amount, note.currency)}</Txt>
                </>
              }
              onPress={() => setOpened(note)}
            />
          ))
        }
      </Loaded>
      {opened && (
        <PdfDialog
          title={creditRow(opened).title}
          request={{ kind: 'creditNote', id: opened.id }}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

/** What has been credited, paid and refunded, and what that leaves. */
export function InvoiceStatement({ invoice }: { invoice: Invoice }): ReactElement {
  const money = (amount: number): string => formatAmount(amount, invoice.currency);
  return (
    <View>
      {invoice.credited > 0 && <CreditNoteRows orderId={invoice.orderId} />}
      {transferRows(invoice).map(({ title, detail, change }, at) => (
        <ListRow key={at} title={title} subtitle={detail} after={<Txt>{money(change)}</Txt>} />
      ))}
      <ListRow
        title={balanceLabel(invoice)}
        subtitle={invoice.status === 'void' ? 'Void, because the order was cancelled' : undefined}
        after={<Txt kind="heading">{money(Math.abs(invoice.balance))}</Txt>}
      />
    </View>
  );
}
