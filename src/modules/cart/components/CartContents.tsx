import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { budgetRefusal } from '../../../../domain/budgets/budget';
import { quantitiesByItem, type CartEntry } from '../../../../domain/cart/cartEntry';
import type { Quote } from '../../../../domain/cart/quote';
import { formatAmount } from '../../../../domain/money/format';
import { useLayout } from '../../../common/hooks/useLayout';
import { Button, Column, Loaded, Notice, OfflineNotice, Scroller } from '../../../common/ui';
import { useCart, useCartEntries } from '../../../stores/cartStore';
import { useMembership } from '../../../stores/membership';
import { space } from '../../../theme';
import { AskForTopUp } from '../../budgets/components/AskForTopUp';
import { useBudget } from '../../budgets/hooks/useBudget';
import { TotalsTable } from '../../orders/components/TotalsTable';
import { useMethodInForce } from '../../payments/hooks/useOfferedMethods';
import type { Submission } from '../hooks/useSubmitOrder';
import { CartOutlook } from './CartOutlook';
import { CartRow } from './CartRow';
import { CheckoutFields } from './CheckoutFields';

interface Props {
  quote: Quote;
  submission: Submission;
  onRemove: (entry: CartEntry) => void;
}

export function CartContents({
  quote,
  submission: { submit, pending, refusal, card },
  onRemove,
}: Props): ReactElement {
  const { user, organisation } = useMembership();
  const { currency } = organisation;
  const { wide } = useLayout();
  const entries = useCartEntries();
  const chosen = useCart(cart => cart.checkout);
  const paymentMethod = useMethodInForce(chosen.paymentMethod);
  const checkout = { ...chosen, paymentMethod, locationId: chosen.locationId ?? user.locationId };
  const budget = useBudget(user.departmentId);

  const overBudget = budget.data && budgetRefusal(budget.data, { ...checkout, ...quote, currency });
  const errors = refusal?.fields ?? {};
  // In one column the fields can be scrolled out of view, so their errors are repeated by Submit.
  const shownByField = wide && Object.keys(errors).some(name => name in checkout);
  const byCard = paymentMethod === 'card';
  const problem =
    (byCard && card.problem) || (shownByField ? overBudget : (refusal ?? overBudget))?.message;

  const itemQuantities = quantitiesByItem(entries);
  const rows = quote.lines.map((line, index) => {
    const entry = entries[index];
    const itemQty = itemQuantities.get(line.itemId) ?? 0;
    return (
      entry && (
        <CartRow key={line.id} entry={entry} line={line} itemQty={itemQty} onRemove={onRemove} />
      )
    );
  });
  const totals = <TotalsTable totals={quote} currency={currency} />;
  const outlook = user.departmentId ? (
    <Loaded from={budget} skeleton={{ rows: 1, height: 104 }}>
      {loaded => (
        <>
          <CartOutlook budget={loaded} total={quote.total} />
          {overBudget && <AskForTopUp overBy={Number(overBudget.data.overBy)} />}
        </>
      )}
    </Loaded>
  ) : (
    <Notice mood="caution" message="You need a department to order. Ask an administrator." />
  );

  return (
    <View style={[styles.contents, pending && styles.frozen]}>
      {wide && (
        <Column grow>
          <Scroller>{rows}</Scroller>
          {byCard && totals}
          {outlook}
        </Column>
      )}
      <Column gap="ms" grow={!wide} style={wide && styles.side}>
        <Scroller contentContainerStyle={styles.form}>
          {!wide && <View>{rows}</View>}
          {!wide && outlook}
          <CheckoutFields card={card} checkout={checkout} errors={errors} />
          {!(wide && byCard) && totals}
        </Scroller>
        <Notice mood="danger" message={problem} />
        <OfflineNotice />
        <Button
          label={`${refusal?.retryable ? 'Retry' : 'Submit'} · ${formatAmount(quote.total, currency)}`}
          online
          pending={pending}
          disabled={!user.departmentId}
          onPress={() => submit(quote, checkout)}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  contents: { flexShrink: 1, flexDirection: 'row', gap: 28 },
  frozen: { pointerEvents: 'none' },
  side: { width: 360 },
  form: { gap: space.ms },
});
