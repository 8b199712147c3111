import type { ReactElement } from 'react';
import type { BudgetUse } from '../../../../domain/budgets/budget';
import type { Amount } from '../../../../domain/money/amounts';
import { formatAmount } from '../../../../domain/money/format';
import { Column, Loaded, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, makeStyles, space } from '../../../theme';
import { useBudget } from '../hooks/useBudget';
import { BudgetMeter } from './BudgetMeter';

interface UseProps {
  budget: BudgetUse;
  money: (amount: Amount) => string;
}

function UseOfLimit({ budget, limit, money }: UseProps & { limit: Amount }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="ms" style={styles.use}>
      <BudgetMeter budget={budget} coming={budget.awaiting} onBrand />
      <Row wrap style={styles.legend}>
        <Txt kind="small" ink="onBrand">
          {money(budget.spent)} of {money(limit)} spent
        </Txt>
        {budget.awaiting > 0 && (
          <Txt kind="small" ink="onBrand">
            {money(budget.awaiting)} awaiting approval
          </Txt>
        )}
      </Row>
    </Column>
  );
}

function UseWithoutLimit({ budget: { spent, awaiting }, money }: UseProps): ReactElement {
  return (
    <Row wrap gap="xl">
      {Object.entries({ Spent: spent, 'Awaiting approval': awaiting }).map(([label, amount]) => (
        <Column key={label} gap="none">
          <Txt kind="small" ink="onBrand">
            {label}
          </Txt>
          <Txt kind="title" ink="onBrand">
            {money(amount)}
          </Txt>
        </Column>
      ))}
    </Row>
  );
}

export function BudgetBanner({ departmentId }: { departmentId: string }): ReactElement {
  const styles = useStyles();
  const { currency } = useMembership().organisation;
  const money = (amount: Amount): string => formatAmount(amount, currency);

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
          {budget.limit === null ? (
            <UseWithoutLimit budget={budget} money={money} />
          ) : (
            <UseOfLimit budget={budget} limit={budget.limit} money={money} />
          )}
        </Row>
      )}
    </Loaded>
  );
}

const useStyles = makeStyles(theme => ({
  banner: {
    justifyContent: 'space-between',
    columnGap: space.xxl,
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: theme.brand,
  },
  figure: { maxWidth: '100%' },
  amount: { fontSize: 42, lineHeight: 54, letterSpacing: -1 },
  use: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  legend: { justifyContent: 'space-between', columnGap: space.lg, rowGap: space.xs },
}));
