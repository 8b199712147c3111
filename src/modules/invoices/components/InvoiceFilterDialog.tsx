import type { ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { Button, Dialog, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { DepartmentPicker } from '../../departments/components/DepartmentPicker';
import { CostCentrePicker } from '../../payments/components/CostCentrePicker';
import { ALL_INVOICES, type InvoiceFilters } from '../services/invoiceFilters';
import { PeriodFields } from './PeriodFields';

interface Props {
  filters: InvoiceFilters;
  onChange: (changed: InvoiceFilters) => void;
  onClose: () => void;
}

export function InvoiceFilterDialog({ filters, onChange, onClose }: Props): ReactElement {
  const isAdmin = useMembership().user.role === 'admin';
  const bind = (name: Exclude<keyof InvoiceFilters, 'status'>): Bound<string | null> => ({
    value: filters[name] ?? null,
    onChange: value => onChange({ [name]: value ?? undefined }),
  });
  const footer = (
    <Row>
      <Button label="Clear all" look="outline" onPress={() => onChange(ALL_INVOICES)} />
      <Button label="Done" grow onPress={onClose} />
    </Row>
  );
  return (
    <Dialog title="Filter invoices" onClose={onClose} footer={footer}>
      <PeriodFields
        event={filters.status === 'overdue' ? 'Due' : 'Issued'}
        from={bind('from')}
        to={bind('to')}
      />
      {isAdmin && (
        <DepartmentPicker label="Department" noneLabel="Any department" {...bind('departmentId')} />
      )}
      <CostCentrePicker noneLabel="Any cost centre" {...bind('costCentreId')} />
    </Dialog>
  );
}
