import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { needsApproval, previewApprovers } from '../../../../domain/approvals/route';
import type { Amount } from '../../../../domain/money/amounts';
import { formatAmount } from '../../../../domain/money/format';
import { NameLine, Panel, Row, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useTheme } from '../../../theme';
import { BudgetMeter } from '../../budgets/components/BudgetMeter';
import type { DepartmentBudget } from '../../budgets/hooks/useBudget';

interface Props {
  budget: DepartmentBudget;
  total: Amount;
}

function budgetLeft(remaining: Amount | null, total: Amount, currency: string): string {
  if (remaining === null) return 'No limit';
  if (total > remaining) return `${formatAmount(remaining, currency)} left before this order`;
  return `${formatAmount(remaining - total, currency)} left after this order`;
}

/** What Submit will do: the effect on the budget, and who will approve. */
export function CartOutlook({ budget, total }: Props): ReactElement {
  const { user, organisation } = useMembership();
  const theme = useTheme();
  const { name, approvers, autoApproveUnder } = budget.department;
  return (
    <Panel inset>
      <NameLine name={`${name} budget`}>
        <Txt kind="small">{budgetLeft(budget.remaining, total, organisation.currency)}</Txt>
      </NameLine>
      <BudgetMeter budget={budget} coming={total} />
      <Row gap="sm">
        <Info size={16} color={theme.quiet} />
        <Txt kind="small" grow>
          {needsApproval(total, autoApproveUnder)
            ? `Needs approval from ${previewApprovers(approvers, user.id).join(', then ')}`
            : `Needs no approval under ${formatAmount(autoApproveUnder, organisation.currency)}`}
        </Txt>
      </Row>
    </Panel>
  );
}
