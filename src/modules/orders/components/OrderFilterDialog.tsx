import type { ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { Button, ChoiceField, DayField, Dialog, Row } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { DepartmentPicker } from '../../departments/components/DepartmentPicker';
import { useDepartment } from '../../departments/hooks/useDepartments';
import { LocationPicker } from '../../locations/components/LocationPicker';
import { NO_FILTERS, type OrderFilters } from '../services/orderFilters';

interface Props {
  filters: OrderFilters;
  onChange: (changed: OrderFilters) => void;
  onClose: () => void;
}

export function OrderFilterDialog({ filters, onChange, onClose }: Props): ReactElement {
  const { user } = useMembership();
  const own = useDepartment(user.departmentId).data;
  const bind = (name: Exclude<keyof OrderFilters, 'status'>): Bound<string | null> => ({
    value: filters[name] ?? null,
    onChange: value => onChange({ [name]: value ?? undefined }),
  });
  const backwards = filters.from && filters.to && filters.to < filters.from;

  return (
    <Dialog
      title="Filter orders"
      onClose={onClose}
      footer={
        <Row>
          <Button label="Clear all" look="outline" onPress={() => onChange(NO_FILTERS)} />
          <Button label="Done" grow onPress={onClose} />
        </Row>
      }
    >
      <Row wrap align="flex-start">
        <DayField label="From" grow latest={filters.to} {...bind('from')} />
        <DayField
          label="To"
          grow
          earliest={filters.from}
          {...bind('to')}
          error={backwards ? 'This is before the first day' : undefined}
        />
      </Row>
      {user.role === 'admin' ? (
        <DepartmentPicker label="Department" noneLabel="Any department" {...bind('departmentId')} />
      ) : (
        own && (
          <ChoiceField
            label="Department"
            options={[
              { value: null, label: 'Any department' },
              { value: own.id, label: own.name },
            ]}
            {...bind('departmentId')}
          />
        )
      )}
      <LocationPicker label="Location" noneLabel="Any location" {...bind('locationId')} />
    </Dialog>
  );
}
