import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { BUDGET_PERIOD_NAMES } from '../../../../domain/budgets/periods';
import {
  DEPARTMENT_DEFAULTS,
  departmentFieldsSchema,
  saveDepartmentCall,
} from '../../../../domain/departments/contracts';
import type { Department } from '../../../../domain/departments/department';
import { editTargetOf } from '../../../../domain/records';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { useLayout } from '../../../common/hooks/useLayout';
import {
  announce,
  CheckField,
  ChoiceField,
  Column,
  EvenGrid,
  FormDialog,
  MoneyField,
  optionsOf,
  TextField,
} from '../../../common/ui';
import { withFirstError } from '../../../common/utils/withFirstError';
import { useMembership } from '../../../stores/membership';
import { TopUpsPanel } from '../../budgets/components/TopUpsPanel';
import { ApprovalChainField } from './ApprovalChainField';

const LABELS = {
  name: 'Name',
  budgetAmount: 'Budget',
  budgetPeriod: 'Budget period',
  autoApproveUnder: 'Auto-approve under',
  approvalChain: 'Approval chain',
  active: 'Active',
};

const BLANK = { ...DEPARTMENT_DEFAULTS, name: '', budgetAmount: NaN };

interface Props {
  department: Department | null;
  onClose: () => void;
}

export function DepartmentEditor({ department, onClose }: Props): ReactElement {
  const { currency } = useMembership().organisation;
  const { wide } = useLayout();
  const fields = pick(department ?? BLANK, departmentFieldsSchema.keyof().options);
  const form = useCallForm(
    saveDepartmentCall,
    { ...fields, target: editTargetOf(department) },
    (_, { name }) => {
      announce(`${name} was saved`);
      onClose();
    },
  );
  const budget = form.bind('budgetAmount');
  return (
    <FormDialog
      title={department ? 'Edit department' : 'Add department'}
      form={withFirstError(form, LABELS)}
      width={wide ? 920 : 600}
      onClose={onClose}
    >
      <EvenGrid columns={wide ? 2 : 1} gap="lg">
        <Column>
          {department && <TopUpsPanel departmentId={department.id} />}
          <TextField label={LABELS.name} {...form.bind('name')} />
          {budget.value !== null && (
            <MoneyField
              {...budget}
              label={LABELS.budgetAmount}
              currency={currency}
              value={budget.value}
            />
          )}
          <CheckField
            label="No limit"
            hint="Spending is still counted, but never refused."
            value={budget.value === null}
            onChange={none => budget.onChange(none ? null : (fields.budgetAmount ?? NaN))}
          />
          <ChoiceField
            label={LABELS.budgetPeriod}
            options={optionsOf(BUDGET_PERIOD_NAMES)}
            {...form.bind('budgetPeriod')}
          />
        </Column>
        <Column>
          <MoneyField
            label={LABELS.autoApproveUnder}
            hint="An order below this total needs nobody’s approval. At 0, every order needs it."
            currency={currency}
            {...form.bind('autoApproveUnder')}
          />
          <ApprovalChainField
            label={LABELS.approvalChain}
            saved={department?.approvers ?? []}
            {...form.bind('approvalChain')}
          />
          {department && (
            <CheckField
              label={LABELS.active}
              hint="Untick to archive it. Its orders and spending are kept."
              {...form.bind('active')}
            />
          )}
        </Column>
      </EvenGrid>
    </FormDialog>
  );
}
