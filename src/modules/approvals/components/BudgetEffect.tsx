import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { budgetRefusal } from '../../../../domain/budgets/budget';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { formatMonthName } from '../../../../domain/time/format';
import { Loaded, NameLine, Panel, Pill, Txt } from '../../../common/ui';
import { useThisMonth } from '../../../stores/membership';
import { BudgetMeter } from '../../budgets/components/BudgetMeter';
import { useBudgetOfOrder } from '../hooks/useBudgetOfOrder';

/** What approving would leave, short enough for a list. */
export function BudgetEffectMark({ order }: { order: Order }): ReactElement | null {
  const budget = useBudgetOfOrder(order).data;
  if (!budget || budget.remaining === null) return null;
  const after = budget.remaining - order.total;
  if (after < 0)
    return <Pill label="Over budget" mood={budgetRefusal(budget, order) ? 'danger' : 'caution'} />;
  return <Txt kind="small">Leaves {formatAmount(after, order.currency)}</Txt>;
}

export function BudgetEffect({ order }: { order: Order }): ReactElement {
  const loadable = useBudgetOfOrder(order);
  const fromEarlierMonth = order.month < useThisMonth();
  const money = (amount: number): string => formatAmount(amount, order.currency);
  return (
    <Loaded from={loadable} skeleton={{ rows: 1, height: 76 }}>
      {budget => {
        const over = budgetRefusal(budget, order);
        return (
          <Panel inset gap="sm">
            <NameLine name="Budget effect">
              {budget.remaining === null ? (
                <Txt>No limit</Txt>
              ) : (
                <Txt style={styles.figures}>
                  {money(budget.remaining)} now,{' '}
                  <Txt kind="strong">{money(budget.remaining - order.total)}</Txt> after
                </Txt>
              )}
            </NameLine>
            <BudgetMeter budget={budget} coming={order.total} />
            {fromEarlierMonth && (
              <Txt kind="small">
                It counts in {formatMonthName(order.month)}, when it was submitted.
              </Txt>
            )}
            {over && (
              <Txt kind="small" ink="danger">
                {over.message}. The last approval is refused until it fits.
              </Txt>
            )}
          </Panel>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({ figures: { flexShrink: 1 } });
