import type { ReactElement } from 'react';
import type { Bound } from '../../../common/hooks/useFields';
import { RecordPicker, type FieldProps } from '../../../common/ui';
import { useActiveDepartments, useDepartment } from '../hooks/useDepartments';

type Props = FieldProps & Bound<string | null> & { noneLabel?: string };

/** For admins, who alone can list departments. */
export function DepartmentPicker({ value, onChange, ...field }: Props): ReactElement {
  return (
    <RecordPicker
      {...field}
      shown={useDepartment(value).data?.name}
      chosenId={value}
      useChoices={useActiveDepartments}
      describe={department => ({ title: department.name })}
      onChoose={department => onChange(department?.id ?? null)}
    />
  );
}
