import type { ReactElement } from 'react';
import { formatAmount } from '../../../../domain/money/format';
import { Column, Loaded, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, makeStyles, space } from '../../../theme';
import { useBudget } from '../hooks/useBudget';
import { BudgetMeter } from './BudgetMeter';

export function BudgetBanner({ departmentId }: { departmentId: string }): ReactElement {
  const styles = useStyles();
  const { currency } = useMembership().organisation;
  const money = (amount: number): string => formatAmount(amount, currency);
  return (
    <Loaded from={useBudget(departmentId)} skeleton={{ rows: 1, height: 124 }}>
      {budget => (
        <Row wrap style={styles.banner}>
          <Column gap="none" style={styles.figure}>
            <Txt ink="onBrand">
              {(budget.remaining ?? 0) < 0 ? 'Over budget' : 'Budget remaining'}, {budget.period}
            </Txt>
            <Txt kind="display" ink="onBrand" style={styles.amount}>
              {budget.remaining === null ? 'No limit' : money(Math.abs(budget.remaining))}
            </Txt>
          </Column>
          <Column gap="ms" style={styles.use}>
            <BudgetMeter budget={budget} coming={budget.awaiting} onBrand />
            <Row wrap style={styles.legend}>
              <Txt kind="small" ink="onBrand">
                {money(budget.spent)} spent
              </Txt>
              {budget.awaiting > 0 && (
                <Txt kind="small" ink="onBrand">
                  {money(budget.awaiting)} awaiting approval
                </Txt>
              )}
              {budget.limit !== null && (
                <Txt kind="small" ink="onBrand" style={styles.limit}>
                  of {money(budget.limit)}
                </Txt>
              )}
            </Row>
          </Column>
        </Row>
      )}
    </Loaded>
  );
}

const useStyles = makeStyles(theme => ({
  banner: {
    columnGap: space.xxl,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: theme.brand,
  },
  figure: { maxWidth: '100%' },
  amount: { fontSize: 42, lineHeight: 54, letterSpacing: -1 },
  use: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  legend: { columnGap: space.lg, rowGap: space.xs },
  limit: { flexGrow: 1, textAlign: 'right' },
}));
