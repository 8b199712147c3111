import type { ReactElement } from 'react';
import { PeriodFields, type BindFilter } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { DepartmentPicker } from '../../departments/components/DepartmentPicker';
import { CostCentrePicker } from '../../payments/components/CostCentrePicker';
import type { InvoiceFilters } from '../services/invoiceFilters';

interface Props {
  status: InvoiceFilters['status'];
  bind: BindFilter<InvoiceFilters>;
}

export function InvoiceFilterFields({ status, bind }: Props): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const event = status === 'overdue' ? 'Due' : 'Issued';
  return (
    <>
      <PeriodFields
        from={{ label: `${event} from`, ...bind('from') }}
        to={{ label: `${event} up to`, ...bind('to') }}
      />
      {isAdmin && (
        <DepartmentPicker label="Department" noneLabel="Any department" {...bind('departmentId')} />
      )}
      <CostCentrePicker noneLabel="Any cost centre" {...bind('costCentreId')} />
    </>
  );
}
