import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { textField } from '../../../../../domain/fields';
import { keysIn, wordedFields, type TemplateField } from '../../../../../domain/templates/field';
import type { Bound } from '../../../../common/hooks/useFields';
import { Button, Column, Row, TextField, type TextFieldProps } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import { putField, tokenOf } from '../../services/designEdits';
import { FieldDialog } from './FieldDialog';

interface Props extends Bound<string>, Omit<TextFieldProps, keyof Bound<string>> {
  editor: Editor;
  /** Hides the buttons that insert fields. */
  plain?: boolean;
}

/** Fixed words mixed with fields, which are written as `{{key}}`. */
export function WordingField({ editor, plain, ...box }: Props): ReactElement {
  const [creating, setCreating] = useState(false);
  const { value, onChange } = box;
  const fields = wordedFields(editor.design.fields);
  const unknown = keysIn(value).find(key => !fields.some(field => field.key === key));
  const error = unknown
    ? `There is no field "${unknown}"`
    : textField.safeParse(value).error?.issues[0]?.message;
  const insert = (field: TemplateField): void => {
    const gap = box.inputMode !== 'url' && /\S$/.test(value) ? ' ' : '';
    onChange(value + gap + tokenOf(field));
  };

  return (
    <Column gap="sm">
      <TextField {...box} error={error} autoCorrect={false} />
      {!plain && (
        <Row role="group" aria-label="Insert a field" gap="xs" wrap>
          <Button
            label="New field"
            icon={Plus}
            look="soft"
            small
            onPress={() => setCreating(true)}
          />
          {fields.map(field => (
            <Button
              key={field.key}
              label={field.label}
              look="quiet"
              small
              onPress={() => insert(field)}
            />
          ))}
        </Row>
      )}
      {creating && (
        <FieldDialog
          design={editor.design}
          field={null}
          onClose={() => setCreating(false)}
          onSave={field => {
            editor.edit(putField(field));
            insert(field);
          }}
        />
      )}
    </Column>
  );
}
