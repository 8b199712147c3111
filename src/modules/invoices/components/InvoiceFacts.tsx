import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { partyLines } from '../../../../domain/invoices/billing';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { paymentLabel } from '../../../../domain/payments/paymentChoice';
import { Column, Panel, Txt } from '../../../common/ui';

/** Who bills whom, and for what. */
export function InvoiceFacts({ invoice }: { invoice: Invoice }): ReactElement {
  const blocks = {
    From: partyLines(invoice.seller),
    'Bill to': partyLines(invoice.billTo),
    'Ordered by': [invoice.userName, invoice.departmentName, paymentLabel(invoice)],
  };
  return (
    <Panel inset gap="md" style={styles.facts}>
      {Object.entries(blocks).map(([label, lines]) => (
        <Column key={label} gap="none" style={styles.block}>
          <Txt kind="label">{label}</Txt>
          <Txt kind="small">{lines.join('\n')}</Txt>
        </Column>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  block: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
