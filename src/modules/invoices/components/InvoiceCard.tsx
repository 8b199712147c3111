import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { formatAmount } from '../../../../domain/money/format';
import { formatRecentDay, formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { Column, Row, TapCard, Txt } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { space, useTheme } from '../../../theme';
import { InvoicePill } from './InvoicePill';

interface Props {
  invoice: Invoice;
  chosen: boolean;
  /** The card is a tick box, for choosing unpaid invoices. */
  tickable?: boolean;
  onPress: () => void;
}

export function InvoiceCard({ invoice, chosen, tickable, onPress }: Props): ReactElement {
  const { user } = useMembership();
  const today = useToday();
  const theme = useTheme();
  const unpaid = invoice.status === 'unpaid';
  const { amount, balance, currency } = invoice;
  const due = balance === amount ? 'Due' : `${formatAmount(balance, currency)} due`;
  const Tick = chosen ? CircleCheck : Circle;
  return (
    <TapCard
      chosen={chosen}
      onPress={onPress}
      role={tickable ? 'checkbox' : 'button'}
      aria-checked={tickable ? chosen : undefined}
      disabled={tickable && !unpaid}
      style={styles.card}
    >
      {tickable && <Tick size={24} color={chosen ? theme.brandText : theme.quiet} />}
      <Column gap="xs" grow>
        <Row>
          <Txt kind="strong" grow>
            {invoice.number}
          </Txt>
          <Txt kind="strong">{formatAmount(amount, currency)}</Txt>
        </Row>
        <Txt kind="small" numberOfLines={1}>
          {dotted(
            formatRecentDay(invoice.issuedDay, today),
            `Order ${invoice.orderNumber}`,
            invoice.userId !== user.id && invoice.userName,
          )}
        </Txt>
        <Row gap="sm" wrap>
          <InvoicePill invoice={invoice} />
          {unpaid && (
            <Txt kind="small">
              {due} {formatShortDay(invoice.dueDay, today)}
            </Txt>
          )}
        </Row>
      </Column>
    </TapCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.ms },
});
