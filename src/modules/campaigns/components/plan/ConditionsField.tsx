import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { MOST_CONDITIONS } from '../../../../../domain/campaigns/campaign';
import { describeCondition, type Condition } from '../../../../../domain/campaigns/condition';
import type { StoreAttribute } from '../../../../../domain/locations/storeAttributes';
import type { Bound } from '../../../../common/hooks/useFields';
import { Button, Column, Field } from '../../../../common/ui';
import { ConditionDialog } from './ConditionDialog';
import { RuleTag } from './RuleTag';

type Props = Bound<Condition[]> & { attributes: StoreAttribute[] };

export const ConditionsField = memo(function ConditionsField(props: Props): ReactElement {
  const { value, onChange, attributes } = props;
  const [editing, setEditing] = useState<number | null>(null);
  const replace = (at: number, ...others: Condition[]): void => {
    onChange([...value.slice(0, at), ...others, ...value.slice(at + 1)]);
    setEditing(null);
  };
  return (
    <Field label="Only stores where" aside={value.length > 1 ? 'All must hold' : 'Optional'}>
      <Column gap="sm">
        {value.map((condition, at) => (
          <RuleTag
            key={at}
            words={describeCondition(condition, attributes)}
            onPress={() => setEditing(at)}
            onRemove={() => replace(at)}
          />
        ))}
        {value.length < MOST_CONDITIONS && (
          <Button
            label="Add condition"
            icon={Plus}
            look="outline"
            small
            onPress={() => setEditing(value.length)}
          />
        )}
      </Column>
      {editing !== null && (
        <ConditionDialog
          condition={value[editing] ?? null}
          attributes={attributes}
          onChoose={condition => replace(editing, condition)}
          onClose={() => setEditing(null)}
        />
      )}
    </Field>
  );
});
