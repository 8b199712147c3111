import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../../../../domain/money/format';
import { countOf, dotted } from '../../../../domain/words';
import { Button, Panel, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import type { InvoiceSelection } from '../hooks/useInvoiceSelection';
import { SettlementDialog } from './SettlementDialog';

/** Sums the ticked invoices, and records one payment for them all. */
export function SelectionBar({ selection }: { selection: InvoiceSelection }): ReactElement {
  const { currency } = useMembership().organisation;
  const [settling, setSettling] = useState(false);
  const { selected, stop, selectShown } = selection;
  const owed = sumBy(selected, invoice => invoice.balance);
  return (
    <Panel>
      <Row wrap gap="sm">
        <Txt kind="strong" role="status" style={styles.sum}>
          {selected.length > 0
            ? dotted(countOf(selected.length, 'invoice'), formatAmount(owed, currency))
            : 'Tick the invoices that were paid'}
        </Txt>
        <Button label="Tick all shown" look="outline" grow onPress={selectShown} />
        <Button
          label="Record payment"
          grow
          online
          disabled={selected.length === 0}
          onPress={() => setSettling(true)}
        />
      </Row>
      {settling && (
        <SettlementDialog invoices={selected} onClose={() => setSettling(false)} onDone={stop} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ sum: { flexGrow: 100, flexBasis: 240 } });
