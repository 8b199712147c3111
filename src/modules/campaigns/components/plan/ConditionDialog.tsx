import xor from 'lodash/xor';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import {
  COMPARISON_NAMES,
  COMPARISONS_FOR,
  conditionSchema,
  type Condition,
} from '../../../../../domain/campaigns/condition';
import {
  formatAttributeValue,
  type AttributeValue,
  type StoreAttribute,
} from '../../../../../domain/locations/storeAttributes';
import { useFields, type Bound } from '../../../../common/hooks/useFields';
import {
  Button,
  Chip,
  ChoiceField,
  Dialog,
  Field,
  NumberField,
  optionsOf,
  Row,
  StateMessage,
  TextField,
} from '../../../../common/ui';
import { StoreAttributesButton } from '../../../locations/components/StoreAttributesButton';

const FIRST_VALUES = { number: [1], choice: [], yesNo: [true], text: [''] };

function conditionOn({ id, type }: StoreAttribute): Condition {
  return { attributeId: id, comparison: COMPARISONS_FOR[type][0], values: FIRST_VALUES[type] };
}

function ValuesField(props: Bound<AttributeValue[]> & { attribute: StoreAttribute }): ReactElement {
  const { attribute, value: values, onChange, error } = props;
  const one = { label: 'Value', error, onChange: (value: AttributeValue) => onChange([value]) };
  switch (attribute.type) {
    case 'number':
      return <NumberField {...one} value={Number(values[0])} />;
    case 'text':
      return <TextField {...one} value={String(values[0] ?? '')} />;
    case 'yesNo': {
      const options = [true, false].map(value => ({ value, label: formatAttributeValue(value) }));
      return <ChoiceField {...one} value={values[0] === true} options={options} />;
    }
    case 'choice':
      return (
        <Field label="Any of" error={error}>
          <Row wrap gap="sm">
            {[...new Set([...attribute.choices, ...values.map(String)])].map(choice => (
              <Chip
                key={choice}
                role="checkbox"
                label={choice}
                chosen={values.includes(choice)}
                onPress={() => onChange(xor(values, [choice]))}
              />
            ))}
          </Row>
        </Field>
      );
  }
}

interface Props {
  /** Null for a new one. */
  condition: Condition | null;
  attributes: StoreAttribute[];
  onChoose: (condition: Condition) => void;
  onClose: () => void;
}

function ConditionForm(props: Props & { condition: Condition }): ReactElement {
  const { condition, attributes, onChoose, onClose } = props;
  const { values, bind, check } = useFields(conditionSchema, condition);
  const attribute = attributes.find(({ id }) => id === values.attributeId);
  const startOn = (attributeId: string): void => {
    const chosen = attributes.find(({ id }) => id === attributeId);
    if (!chosen || chosen === attribute) return;
    const fresh = conditionOn(chosen);
    for (const name of conditionSchema.keyof().options) bind(name).onChange(fresh[name]);
  };
  return (
    <Dialog
      title="Store condition"
      onClose={onClose}
      footer={<Button label="Use this condition" onPress={() => check(onChoose)} />}
    >
      <ChoiceField
        label="Attribute"
        value={values.attributeId}
        options={attributes.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={startOn}
      />
      {attribute && COMPARISONS_FOR[attribute.type].length > 1 && (
        <ChoiceField
          label="Comparison"
          options={optionsOf(COMPARISON_NAMES, COMPARISONS_FOR[attribute.type])}
          {...bind('comparison')}
        />
      )}
      {attribute && <ValuesField key={attribute.id} attribute={attribute} {...bind('values')} />}
    </Dialog>
  );
}

export function ConditionDialog({ condition, ...props }: Props): ReactElement {
  const offered = props.attributes.filter(
    ({ id, active }) => active || id === condition?.attributeId,
  );
  const start = condition ?? (offered[0] && conditionOn(offered[0]));
  if (start) return <ConditionForm {...props} attributes={offered} condition={start} />;
  return (
    <Dialog title="Store condition" onClose={props.onClose} footer={<StoreAttributesButton />}>
      <StateMessage
        icon={SlidersHorizontal}
        title="No store attributes yet"
        advice="A condition tests an attribute, such as format or language. Add one, then fill it in under Locations."
      />
    </Dialog>
  );
}
