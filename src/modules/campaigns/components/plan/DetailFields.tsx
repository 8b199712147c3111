import type { ReactElement } from 'react';
import type { CampaignFields } from '../../../../../domain/campaigns/campaign';
import type { Bound } from '../../../../common/hooks/useFields';
import { DayField, TextField } from '../../../../common/ui';
import { useToday } from '../../../../stores/membership';
import { DepartmentPicker } from '../../../departments/components/DepartmentPicker';

type Props = { [Name in 'name' | 'inStoreOn' | 'departmentId']: Bound<CampaignFields[Name]> };

export function DetailFields({ name, inStoreOn, departmentId }: Props): ReactElement {
  return (
    <>
      <TextField label="Name" {...name} />
      <DayField label="In-store date" earliest={useToday()} {...inStoreOn} />
      <DepartmentPicker
        label="Paying department"
        hint="Its budget and approval chain apply."
        {...departmentId}
      />
    </>
  );
}
