import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { namedParty, partyLines, type BillingSettings } from '../../../../domain/invoices/billing';
import { formatTaxRate } from '../../../../domain/invoices/invoice';
import type { Organisation } from '../../../../domain/organisation/organisation';
import { countOf } from '../../../../domain/words';
import { Button, Loaded, Notice, Page, Panel, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { BillingEditor } from '../components/BillingEditor';
import { useBilling } from '../hooks/useInvoices';

function summaryOf(billing: BillingSettings, { name, taxRate }: Organisation): [string, string][] {
  const { termsDays, seller, billTo, paymentInstructions } = billing;
  return [
    ['Tax', taxRate > 0 ? `${formatTaxRate(taxRate)} on goods and shipping` : 'No tax is added'],
    [
      'Payment terms',
      termsDays > 0 ? `Due ${countOf(termsDays, 'day')} after approval` : 'Due on approval',
    ],
    ['Seller', partyLines(namedParty(seller, name)).join('\n')],
    ['Bill to', partyLines(namedParty(billTo, name)).join('\n')],
    ['How to pay', paymentInstructions || 'No instructions are printed'],
  ];
}

export function BillingScreen(): ReactElement {
  const { organisation } = useMembership();
  const billing = useBilling();
  const [editing, setEditing] = useState(false);
  const edit = (
    <Button
      label="Edit"
      icon={Pencil}
      online
      disabled={!billing.data}
      onPress={() => setEditing(true)}
    />
  );
  return (
    <Page back scrolls title="Tax and invoicing" actions={edit}>
      <Loaded from={billing} skeleton={{ rows: 3, height: 120 }}>
        {saved => (
          <>
            <Row wrap gap="md" align="stretch">
              {summaryOf(saved, organisation).map(([title, text]) => (
                <Panel key={title} title={title} gap="xs" style={styles.block}>
                  <Txt ink="quiet">{text}</Txt>
                </Panel>
              ))}
            </Row>
            <Notice
              mood="info"
              message="A change applies from now on. Orders keep their tax, and invoices stay as they were issued."
            />
            {editing && <BillingEditor billing={saved} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ block: { flexGrow: 1, flexBasis: '40%', minWidth: 260 } });
