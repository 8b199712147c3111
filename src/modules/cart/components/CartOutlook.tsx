import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { needsApproval, previewApprovers } from '../../../../domain/approvals/route';
import { describeRemaining } from '../../../../domain/budgets/budget';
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

/** What Submit will do: the effect on the budget, and who will approve. */
export function CartOutlook({ budget, total }: Props): ReactElement {
  const { user, organisation } = useMembership();
  const theme = useTheme();
  const { currency } = organisation;
  const after = budget.remaining === null ? null : budget.remaining - total;
  const { name, approvers, autoApproveUnder } = budget.department;
  return (
    <Panel inset>
      <NameLine name={`${name} budget`}>
        <Txt kind="small">
          {describeRemaining(after, currency)}
          {after !== null && ' after this order'}
        </Txt>
      </NameLine>
      <BudgetMeter budget={budget} coming={total} />
      <Row gap="sm">
        <Info size={16} color={theme.quiet} />
        <Txt kind="small" grow>
          {needsApproval(total, autoApproveUnder)
            ? `Needs approval from ${previewApprovers(approvers, user.id).join(', then ')}`
            : `Needs no approval under ${formatAmount(autoApproveUnder, currency)}`}
        </Txt>
      </Row>
    </Panel>
  );
}
