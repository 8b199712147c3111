import type { ReactElement } from 'react';
import { budgetRefusal } from '../../../../domain/budgets/budget';
import { formatAmount } from '../../../../domain/money/format';
import type { Order } from '../../../../domain/orders/order';
import { Loaded, Panel, Pill, Row, Txt } from '../../../common/ui';
import { BudgetMeter } from '../../budgets/components/BudgetMeter';
import { useBudgetOfOrder } from '../hooks/useBudgetOfOrder';

/** What approving would leave, short enough for a list. */
export function BudgetEffectMark({ order }: { order: Order }): ReactElement | null {
  const budget = useBudgetOfOrder(order).data;
  if (!budget || budget.remaining === null) return null;
  if (budgetRefusal(budget, order)) return <Pill label="Over budget" mood="danger" />;
  return (
    <Txt kind="small">Leaves {formatAmount(budget.remaining - order.total, order.currency)}</Txt>
  );
}

export function BudgetEffect({ order }: { order: Order }): ReactElement | null {
  const loadable = useBudgetOfOrder(order);
  const money = (amount: number): string => formatAmount(amount, order.currency);
  return (
    <Loaded from={loadable} skeleton={{ rows: 1, height: 76 }}>
      {budget => {
        const over = budgetRefusal(budget, order);
        return (
          <Panel inset gap="sm">
            <Row wrap gap="xs" style={{ justifyContent: 'space-between' }}>
              <Txt kind="strong">Budget effect</Txt>
              {budget.remaining === null ? (
                <Txt>No limit</Txt>
              ) : (
                <Txt>
                  {money(budget.remaining)} now,{' '}
                  <Txt kind="strong">{money(budget.remaining - order.total)}</Txt> after
                </Txt>
              )}
            </Row>
            <BudgetMeter budget={budget} coming={order.total} />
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
