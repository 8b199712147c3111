import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Invoice } from '../../../../domain/invoices/invoice';
import { formatAmount } from '../../../../domain/money/format';
import { formatRecentDay, formatShortDay } from '../../../../domain/time/format';
import { dotted } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Column, Row, TapCard, Txt } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { space, useTheme } from '../../../theme';
import { InvoicePill } from './InvoicePill';

interface Props {
  invoice: Invoice;
  chosen: boolean;
  /** With it the card is a tick box, for choosing unpaid invoices. */
  onTick?: (invoiceId: string) => void;
}

export const InvoiceCard = memo(function InvoiceCard(props: Props): ReactElement {
  const { invoice, chosen, onTick } = props;
  const screens = useScreens();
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
      onPress={() => (onTick ? onTick(invoice.id) : screens.select({ invoiceId: invoice.id }))}
      role={onTick ? 'checkbox' : 'button'}
      aria-checked={onTick ? chosen : undefined}
      disabled={onTick && !unpaid}
      style={styles.card}
    >
      {onTick && <Tick size={24} color={chosen ? theme.brandText : theme.quiet} />}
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
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.ms },
});
