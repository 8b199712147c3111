import type { ReactElement } from 'react';
import { delegateCall, type Delegation } from '../../../../domain/approvals/delegation';
import { useCallForm } from '../../../common/hooks/useCallForm';
import type { Bound } from '../../../common/hooks/useFields';
import { announce, FormDialog, PeriodFields, Txt } from '../../../common/ui';
import { useToday } from '../../../stores/membership';
import { DeciderPicker } from './DeciderPicker';

export function AwayDialog({
  current,
  onClose,
}: {
  current: Delegation | null;
  onClose: () => void;
}): ReactElement {
  const today = useToday();
  const { delegateId = '', from = today, to = '' } = current ?? {};
  const form = useCallForm(delegateCall, { delegateId, from, to }, () => {
    announce('Your cover is set');
    onClose();
  });
  const bindDay = (name: 'from' | 'to'): Bound<string | null> => {
    const { value, onChange, error } = form.bind(name);
    return { value: value || null, onChange: day => onChange(day ?? ''), error };
  };
  return (
    <FormDialog title="Cover while you are away" form={form} onClose={onClose}>
      <Txt ink="quiet">
        On these days your delegate can decide your orders, including those already waiting. You
        still can too.
      </Txt>
      <DeciderPicker
        label="Delegate"
        initialName={current?.delegateName}
        {...form.bind('delegateId')}
      />
      <PeriodFields
        from={{ label: 'First day', ...bindDay('from') }}
        to={{ label: 'Last day', ...bindDay('to') }}
      />
    </FormDialog>
  );
}
