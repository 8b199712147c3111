import type { ReactElement } from 'react';
import { takeBackTopUpCall, topUpBudgetCall, type TopUp } from '../../../../domain/budgets/topUp';
import { formatAmount } from '../../../../domain/money/format';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { FormDialog, MoneyField, TextField, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import type { DepartmentBudget } from '../hooks/useBudget';

interface Closable {
  onClose: () => void;
}

export function TopUpDialog({
  budget: { department, period },
  onClose,
}: Closable & { budget: DepartmentBudget }): ReactElement {
  const { currency } = useMembership().organisation;
  const blank = { departmentId: department.id, amount: NaN, reason: '' };
  const form = useCallForm(topUpBudgetCall, blank, onClose);
  return (
    <FormDialog
      title={`Top up ${department.name}`}
      form={form}
      submitLabel="Add top-up"
      width={460}
      onClose={onClose}
    >
      <Txt>This adds to the budget for {period} only. It does not carry over.</Txt>
      <MoneyField label="Amount" currency={currency} {...form.bind('amount')} />
      <TextField label="Reason" multiline {...form.bind('reason')} />
    </FormDialog>
  );
}

export function TakeBackDialog({ topUp, onClose }: Closable & { topUp: TopUp }): ReactElement {
  const { currency } = useMembership().organisation;
  const form = useCallForm(takeBackTopUpCall, { topUpId: topUp.id }, onClose);
  return (
    <FormDialog
      title={`Take back ${formatAmount(topUp.amount, currency)}?`}
      form={form}
      submitLabel="Take back"
      closeLabel="Keep it"
      destructive
      width={460}
      onClose={onClose}
    >
      <Txt>The budget goes down by this amount. Orders that are already approved still stand.</Txt>
    </FormDialog>
  );
}
