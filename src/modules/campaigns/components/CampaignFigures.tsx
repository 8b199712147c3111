import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { budgetRefusal } from '../../../../domain/budgets/budget';
import type { Amount } from '../../../../domain/money/amounts';
import { formatAmount } from '../../../../domain/money/format';
import { formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { Column, Panel, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { space } from '../../../theme';
import { BudgetMeter } from '../../budgets/components/BudgetMeter';
import { useBudget, type DepartmentBudget } from '../../budgets/hooks/useBudget';
import type { Outcome } from '../hooks/useOutcome';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column role="group" aria-label={label} gap="none">
      <Txt kind="small">{label}</Txt>
      <Txt kind={useLayout().narrow ? 'heading' : 'title'}>{value}</Txt>
    </Column>
  );
}

function BudgetAfter({ budget, total }: { budget: DepartmentBudget; total: Amount }): ReactElement {
  const { currency } = useMembership().organisation;
  const { textScale } = useLayout();
  const { remaining, department } = budget;
  if (remaining === null) return <Figure label="Budget" value="No limit" />;
  const over = budgetRefusal(budget, { total, currency, paymentMethod: 'budget' });
  const left = `Leaves ${formatAmount(remaining - total, currency)}`;
  return (
    <Column
      role="group"
      aria-label="Budget effect"
      gap="xs"
      grow
      style={{ minWidth: 140 * textScale }}
    >
      <Row wrap gap="none" style={styles.apart}>
        <Txt kind="small" numberOfLines={1}>
          {department.name} budget
        </Txt>
        <Txt kind="label" ink={over ? 'danger' : 'text'} style={styles.outcome}>
          {over?.message ?? left}
        </Txt>
      </Row>
      <BudgetMeter budget={budget} coming={total} />
    </Column>
  );
}

interface Props {
  outcome: Outcome;
  departmentId: string | null;
}

export function CampaignFigures({ outcome: { quote, grid }, departmentId }: Props): ReactElement {
  const stores = grid.columns.length > 0 ? quote.values.size : grid.rows.length;
  const { currency } = useMembership().organisation;
  const { narrow } = useLayout();
  const budget = useBudget(departmentId).data;
  return (
    <Panel style={styles.panel}>
      <Row wrap gap={narrow ? 'md' : 'xl'} style={styles.figures}>
        {!narrow && <Figure label="Stores" value={formatCount(stores)} />}
        {!narrow && <Figure label="Pieces" value={formatCount(sumBy(quote.lines, 'qty'))} />}
        <Figure label="Total" value={formatAmount(quote.total, currency)} />
        {budget && <BudgetAfter budget={budget} total={quote.total} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.ms },
  figures: { rowGap: space.xs },
  outcome: { flexShrink: 1 },
  apart: { justifyContent: 'space-between', columnGap: space.sm },
});
