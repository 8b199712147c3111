import type { ReactElement } from 'react';
import { saveStoreAttributeCall } from '../../../../domain/locations/contracts';
import {
  ATTRIBUTE_TYPE_NAMES,
  type StoreAttribute,
} from '../../../../domain/locations/storeAttributes';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { CheckField, ChoiceField, FormDialog, optionsOf, TextField } from '../../../common/ui';
import { LinesField } from './LinesField';

interface Props {
  attribute: StoreAttribute | null;
  onClose: () => void;
}

export function StoreAttributeEditor({ attribute, onClose }: Props): ReactElement {
  const { name = '', type = 'number', choices = [], active = true } = attribute ?? {};
  const target = attribute && { id: attribute.id, version: attribute.version };
  const form = useCallForm(
    saveStoreAttributeCall,
    { target, name, type, choices, active },
    onClose,
  );
  return (
    <FormDialog
      title={attribute ? 'Edit attribute' : 'Add attribute'}
      form={form}
      width={480}
      onClose={onClose}
    >
      <TextField label="Name" placeholder="Windows" {...form.bind('name')} />
      <ChoiceField
        label="Type"
        hint="The type cannot be changed once it is saved."
        options={optionsOf(ATTRIBUTE_TYPE_NAMES, attribute ? [type] : undefined)}
        {...form.bind('type')}
      />
      {form.values.type === 'choice' && (
        <LinesField label="Choices" aside="One to a line" {...form.bind('choices')} />
      )}
      {attribute && (
        <CheckField
          label="Active"
          hint="Untick to archive it. Stores keep their values."
          {...form.bind('active')}
        />
      )}
    </FormDialog>
  );
}
