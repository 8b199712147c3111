import type { ReactElement } from 'react';
import {
  formatAttributeValue,
  type AttributeValue,
  type StoreAttribute,
} from '../../../../domain/locations/storeAttributes';
import type { Bound } from '../../../common/hooks/useFields';
import { ChoiceField, OptionalNumberField, TextField } from '../../../common/ui';

interface Props extends Bound<AttributeValue | null> {
  attribute: StoreAttribute;
}

/** One store's value of one attribute, in the control that suits its type. */
export function AttributeValueField({ attribute, value = null, ...bound }: Props): ReactElement {
  const { name, type, choices } = attribute;
  const field = { ...bound, label: name };
  if (type === 'number') {
    return <OptionalNumberField {...field} value={typeof value === 'number' ? value : null} />;
  }
  if (type === 'text') return <TextField {...field} value={String(value ?? '')} />;

  const options = (type === 'choice' ? choices : [true, false]).map(each => ({
    value: each,
    label: formatAttributeValue(each),
  }));
  return (
    <ChoiceField
      {...field}
      value={value}
      options={[...options, { value: null, label: 'Not set' }]}
    />
  );
}
