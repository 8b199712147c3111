import type { ReactElement } from 'react';
import { ChoiceField, PeriodFields, type BindFilter } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { DepartmentPicker } from '../../departments/components/DepartmentPicker';
import { useDepartment } from '../../departments/hooks/useDepartments';
import { LocationPicker } from '../../locations/components/LocationPicker';
import type { OrderFilters } from '../services/orderFilters';

export function OrderFilterFields({ bind }: { bind: BindFilter<OrderFilters> }): ReactElement {
  const { user } = useMembership();
  const own = useDepartment(user.departmentId).data;
  return (
    <>
      <PeriodFields from={{ label: 'From', ...bind('from') }} to={{ label: 'To', ...bind('to') }} />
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
    </>
  );
}
