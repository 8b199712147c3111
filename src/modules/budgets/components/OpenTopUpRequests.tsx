import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { answerTopUpCall, type TopUpRequest } from '../../../../domain/budgets/topUpRequest';
import { formatAmount } from '../../../../domain/money/format';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  Button,
  ChoiceField,
  FormDialog,
  ListRow,
  MoneyField,
  Panel,
  TextField,
  Txt,
} from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { useOpenTopUpRequests } from '../hooks/useTopUpRequests';
import { TeamBudget } from './TeamBudgets';

const SHOWN = 3;
const ANSWERS = [
  { value: true, label: 'Grant' },
  { value: false, label: 'Decline' },
];

function AnswerDialog({
  request,
  onClose,
}: {
  request: TopUpRequest;
  onClose: () => void;
}): ReactElement {
  const { currency } = useMembership().organisation;
  const [granting, setGranting] = useState(true);
  const form = useCallForm(
    answerTopUpCall,
    { topUpRequestId: request.id, granted: request.amount, comment: '' },
    () => {
      announce(`${request.userName} gets your answer by email`);
      onClose();
    },
  );
  const granted = form.bind('granted');
  const choose = (grant: boolean): void => {
    setGranting(grant);
    granted.onChange(grant ? request.amount : 0);
  };
  return (
    <FormDialog
      title={`Top-up for ${request.departmentName}`}
      form={form}
      submitLabel="Send answer"
      onClose={onClose}
    >
      <Txt>
        {request.userName} wrote: {request.reason}
      </Txt>
      <Panel inset>
        <TeamBudget departmentId={request.departmentId} />
      </Panel>
      <ChoiceField label="Answer" options={ANSWERS} value={granting} onChange={choose} />
      {granting && <MoneyField label="Amount" currency={currency} {...granted} />}
      <TextField
        label="Comment"
        aside={granting ? 'Optional' : undefined}
        multiline
        {...form.bind('comment')}
      />
    </FormDialog>
  );
}

/** For admins: the requests that have waited longest. Each answer brings up the next. */
export function OpenTopUpRequests(): ReactElement {
  const requests = useOpenTopUpRequests(SHOWN + 1);
  const [answering, setAnswering] = useState<TopUpRequest | null>(null);
  return (
    <>
      {requests.length > 0 && (
        <Panel title="Top-up requests">
          <View>
            {requests.slice(0, SHOWN).map(request => (
              <ListRow
                key={request.id}
                title={`${formatAmount(request.amount, request.currency)} for ${request.departmentName}`}
                subtitle={`${request.userName}: ${request.reason}`}
                actions={
                  <Button
                    label="Answer"
                    look="outline"
                    small
                    online
                    onPress={() => setAnswering(request)}
                  />
                }
              />
            ))}
          </View>
          {requests.length > SHOWN && <Txt kind="small">More follow as you answer these.</Txt>}
        </Panel>
      )}
      {answering && <AnswerDialog request={answering} onClose={() => setAnswering(null)} />}
    </>
  );
}
