import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { describeRemaining } from '../../../../domain/budgets/budget';
import { formatAmount } from '../../../../domain/money/format';
import { dotted } from '../../../../domain/words';
import { Column, Loaded, NameLine, Panel, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useMyTeams } from '../../departments/hooks/useDepartments';
import { useBudget } from '../hooks/useBudget';
import { BudgetMeter } from './BudgetMeter';

export function TeamBudget({ departmentId }: { departmentId: string }): ReactElement {
  const { currency } = useMembership().organisation;
  const money = (amount: number): string => formatAmount(amount, currency);
  return (
    <Loaded from={useBudget(departmentId)} skeleton={{ rows: 1, height: 60 }}>
      {budget => (
        <Column gap="xs">
          <NameLine name={budget.department.name}>
            <Txt kind="control">{describeRemaining(budget.remaining, currency)}</Txt>
          </NameLine>
          <BudgetMeter budget={budget} coming={budget.awaiting} />
          <Txt kind="small">
            {dotted(
              budget.period,
              `${money(budget.spent)} spent`,
              budget.awaiting > 0 && `${money(budget.awaiting)} awaiting approval`,
            )}
          </Txt>
        </Column>
      )}
    </Loaded>
  );
}

/** Budget use of the departments that the user approves for. */
export function TeamBudgets(): ReactElement {
  return (
    <Loaded from={useMyTeams()} skeleton={{ rows: 1, height: 120 }}>
      {teams =>
        teams.some(team => team.active) && (
          <Panel title="Team budgets" gap="md">
            {sortBy(teams, team => team.sortKey).map(
              team => team.active && <TeamBudget key={team.id} departmentId={team.id} />,
            )}
          </Panel>
        )
      }
    </Loaded>
  );
}
