import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { describeRemaining } from '../../../../domain/budgets/budget';
import type { TopUp } from '../../../../domain/budgets/topUp';
import type { Department } from '../../../../domain/departments/department';
import { formatAmount } from '../../../../domain/money/format';
import { dotted } from '../../../../domain/words';
import {
  Button,
  Column,
  IconButton,
  ListRow,
  Loaded,
  Panel,
  Pill,
  Row,
  Txt,
} from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { useBudget } from '../hooks/useBudget';
import { useTopUps } from '../hooks/useTopUps';
import { BudgetMeter } from './BudgetMeter';
import { TakeBackDialog, TopUpDialog } from './TopUpDialogs';

function TopUpList({ department }: { department: Department }): ReactElement {
  const { currency } = useMembership().organisation;
  const when = useInstantWords();
  const [takingBack, setTakingBack] = useState<TopUp | null>(null);

  const row = (topUp: TopUp): ReactElement => {
    const amount = formatAmount(topUp.amount, currency);
    const takeBack = (): void => setTakingBack(topUp);
    return (
      <ListRow
        key={topUp.id}
        title={`${amount} top-up`}
        subtitle={dotted(topUp.actorName, when(topUp.at))}
        after={
          topUp.takenBack ? (
            <Pill label="Taken back" />
          ) : (
            <IconButton label={`Take back ${amount}`} icon={Undo2} onPress={takeBack} />
          )
        }
      >
        <Txt kind="small" ink="text">
          {topUp.reason}
        </Txt>
      </ListRow>
    );
  };
  return (
    <>
      <Loaded from={useTopUps(department)} skeleton={{ rows: 1, height: 24 }}>
        {topUps => topUps.length > 0 && <Column gap="none">{topUps.map(row)}</Column>}
      </Loaded>
      {takingBack && <TakeBackDialog topUp={takingBack} onClose={() => setTakingBack(null)} />}
    </>
  );
}

/** For admins: a department's current period, and the one-off additions to its budget. */
export function TopUpsPanel({ departmentId }: { departmentId: string }): ReactElement {
  const { currency } = useMembership().organisation;
  const [adding, setAdding] = useState(false);
  return (
    <Loaded from={useBudget(departmentId)} skeleton={{ rows: 1, height: 98 }}>
      {budget => (
        <Panel inset role="region" aria-label="This period">
          <Row>
            <Column gap="none" grow>
              <Txt kind="heading">{describeRemaining(budget.remaining, currency)}</Txt>
              <Txt kind="small">
                {dotted(budget.period, `${formatAmount(budget.spent, currency)} spent`)}
              </Txt>
            </Column>
            {budget.limit !== null && budget.department.active && (
              <Button
                label="Top up"
                icon={Plus}
                look="soft"
                small
                online
                onPress={() => setAdding(true)}
              />
            )}
          </Row>
          <BudgetMeter budget={budget} coming={budget.awaiting} />
          <TopUpList department={budget.department} />
          {adding && <TopUpDialog budget={budget} onClose={() => setAdding(false)} />}
        </Panel>
      )}
    </Loaded>
  );
}
