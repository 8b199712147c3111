import type { ReactElement } from 'react';
import {
  answerProblemCall,
  REMEDY_NAMES,
  type DeliveryProblem,
} from '../../../../domain/deliveries/problem';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, ChoiceField, FormDialog, optionsOf, TextField, Txt } from '../../../common/ui';
import { TrackingFields } from '../../shipments/components/TrackingFields';

const EFFECTS = {
  replacement: 'Ships these pieces again from free stock, at no charge.',
  credit: 'Credits their price and tax to the budget and the invoice.',
  none: 'Closes the report with your reason.',
};

export function AnswerProblemDialog({
  problem,
  onClose,
}: {
  problem: DeliveryProblem;
  onClose: () => void;
}): ReactElement {
  const form = useCallForm(
    answerProblemCall,
    { problemId: problem.id, remedy: 'replacement', carrier: '', trackingNumber: '', comment: '' },
    () => {
      announce(`${problem.userName} gets your answer by email`);
      onClose();
    },
  );
  const { remedy } = form.values;
  return (
    <FormDialog title="Answer the report" form={form} submitLabel="Send answer" onClose={onClose}>
      <Txt>{problem.summary}</Txt>
      <ChoiceField
        label="Remedy"
        options={optionsOf(REMEDY_NAMES)}
        hint={EFFECTS[remedy]}
        {...form.bind('remedy')}
      />
      {remedy === 'replacement' && (
        <TrackingFields
          carrier={form.bind('carrier')}
          trackingNumber={form.bind('trackingNumber')}
        />
      )}
      <TextField
        label="Comment"
        aside={remedy === 'none' ? undefined : 'Optional'}
        multiline
        {...form.bind('comment')}
      />
    </FormDialog>
  );
}
