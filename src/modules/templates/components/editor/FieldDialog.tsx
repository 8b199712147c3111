import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { fold } from '../../../../../domain/records';
import { templateFieldSchema, type TemplateField } from '../../../../../domain/templates/field';
import type { TemplateDesign } from '../../../../../domain/templates/template';
import { useFields } from '../../../../common/hooks/useFields';
import {
  Button,
  CheckField,
  ChoiceField,
  FormDialog,
  NumberField,
  optionsOf,
  Row,
  TextField,
} from '../../../../common/ui';
import { fieldKeyFor } from '../../services/designEdits';
import { ChoicesField } from './ChoicesField';
import { PrefillPicker } from './PrefillPicker';

export const FIELD_TYPES = { text: 'Text', phone: 'Phone', choice: 'Choice', image: 'Photo' };

/** A photo field comes with its frame, from the toolbox. */
const WORDED_TYPES = optionsOf<TemplateField['type']>(FIELD_TYPES, ['text', 'phone', 'choice']);

const BLANK: TemplateField = {
  key: 'new',
  label: '',
  type: 'text',
  maxLength: 40,
  required: false,
  choices: [],
  prefill: null,
};

interface Props {
  design: TemplateDesign;
  /** Null for a new one. */
  field: TemplateField | null;
  onSave: (field: TemplateField) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function FieldDialog({ design, field, onSave, onRemove, onClose }: Props): ReactElement {
  const isFree = (label: string): boolean =>
    design.fields.every(other => other.key === field?.key || fold(other.label) !== fold(label));
  const schema = templateFieldSchema.refine(({ label }) => isFree(label), {
    path: ['label'],
    message: 'Another field has this label',
  });
  const { values, bind, check, dirty, strayError } = useFields(schema, field ?? BLANK);
  const { type } = values;

  const submit = (): void =>
    check(valid => {
      const saved = { ...schema.parse(valid), key: field?.key ?? fieldKeyFor(valid.label, design) };
      const longest = Math.max(...saved.choices.map(choice => choice.length));
      onSave(type === 'choice' ? { ...saved, maxLength: longest } : { ...saved, choices: [] });
      onClose();
    });

  return (
    <FormDialog
      title={field ? 'Edit field' : 'New field'}
      submitLabel={field ? 'Done' : 'Add field'}
      form={{ submit, dirty, pending: false, problem: strayError }}
      onClose={onClose}
    >
      <TextField label="Label" hint="What orderers see." autoFocus={!field} {...bind('label')} />
      {type !== 'image' && (
        <>
          <ChoiceField label="Type" options={WORDED_TYPES} {...bind('type')} />
          {type === 'choice' && <ChoicesField {...bind('choices')} />}
          <Row wrap align="flex-start">
            {type !== 'choice' && (
              <NumberField label="Most characters" grow {...bind('maxLength')} />
            )}
            <PrefillPicker {...bind('prefill')} />
          </Row>
        </>
      )}
      <CheckField label="Required" hint="Orderers cannot leave it empty." {...bind('required')} />
      {onRemove && (
        <Button label="Remove field" icon={Trash} look="quiet" small onPress={onRemove} />
      )}
    </FormDialog>
  );
}
