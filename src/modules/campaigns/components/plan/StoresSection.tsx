import union from 'lodash/union';
import without from 'lodash/without';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import type { Estate } from '../../../../../domain/campaigns/allocate';
import type { StoreChoice } from '../../../../../domain/campaigns/campaign';
import { countOf, dotted, formatCount } from '../../../../../domain/words';
import type { Bound } from '../../../../common/hooks/useFields';
import { Button, ChoiceField, Column, Field } from '../../../../common/ui';
import { DepartmentPicker } from '../../../departments/components/DepartmentPicker';
import { useDepartment } from '../../../departments/hooks/useDepartments';
import { ConditionsField } from './ConditionsField';
import { PickStoresDialog } from './PickStoresDialog';
import { RuleTag } from './RuleTag';

const WAYS = [
  { value: true, label: 'By rule' },
  { value: false, label: 'Only by hand' },
];

function DepartmentTag({ id, onRemove }: { id: string; onRemove: () => void }): ReactElement {
  return <RuleTag words={useDepartment(id).data?.name ?? 'Department'} onRemove={onRemove} />;
}

type Props = Bound<StoreChoice> & { estate: Estate; takingPart: number };

export function StoresSection({ value, onChange, estate, takingPart }: Props): ReactElement {
  const { byRule, departmentIds, conditions, addedIds, leftOutIds } = value;
  const [picking, setPicking] = useState(false);
  const change = (changed: Partial<StoreChoice>): void => onChange({ ...value, ...changed });
  return (
    <>
      <ChoiceField
        label="Choose stores"
        aside={`${formatCount(takingPart)} of ${countOf(estate.stores.length, 'store')}`}
        options={WAYS}
        value={byRule}
        onChange={chosen => change({ byRule: chosen })}
      />
      {byRule && (
        <>
          <Column gap="sm">
            <DepartmentPicker
              label="Departments"
              noneLabel="Every department"
              {...(departmentIds.length > 0 && { placeholder: 'Add another' })}
              value={null}
              onChange={id => change({ departmentIds: id ? union(departmentIds, [id]) : [] })}
            />
            {departmentIds.map(id => (
              <DepartmentTag
                key={id}
                id={id}
                onRemove={() => change({ departmentIds: without(departmentIds, id) })}
              />
            ))}
          </Column>
          <ConditionsField
            attributes={estate.attributes}
            value={conditions}
            onChange={chosen => change({ conditions: chosen })}
          />
        </>
      )}
      <Field
        label={byRule ? 'Exceptions' : 'Stores'}
        aside={dotted(
          addedIds.length > 0 && `${formatCount(addedIds.length)} added`,
          byRule && leftOutIds.length > 0 && `${formatCount(leftOutIds.length)} left out`,
        )}
      >
        <Button
          label="Pick stores"
          icon={ListChecks}
          look="outline"
          small
          onPress={() => setPicking(true)}
        />
      </Field>
      {picking && (
        <PickStoresDialog
          stores={estate.stores}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
