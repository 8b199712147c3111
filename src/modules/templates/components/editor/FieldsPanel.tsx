import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TemplateField } from '../../../../../domain/templates/field';
import { countOf, dotted } from '../../../../../domain/words';
import { Button, Column, IconButton, Row, Rule, Tap, Txt } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import { moved, putField, removeField, tokenOf } from '../../services/designEdits';
import { newText } from '../../services/newElements';
import { DatasetSection } from './DatasetSection';
import { FIELD_TYPES, FieldDialog } from './FieldDialog';
import { Section, Sections } from './Section';

function summaryOf({ type, maxLength, choices, required, prefill }: TemplateField): string {
  const kind = {
    ...FIELD_TYPES,
    text: countOf(maxLength, 'character'),
    choice: countOf(choices.length, 'choice'),
  };
  return dotted(kind[type], required && 'Required', prefill && 'Prefilled');
}

export function FieldsPanel({ editor }: { editor: Editor }): ReactElement {
  const { design, edit } = editor;
  const [open, setOpen] = useState<{ field: TemplateField | null } | null>(null);
  const opened = open?.field;
  const close = (): void => setOpen(null);
  const move = (from: number, by: number): void =>
    edit(now => ({ ...now, fields: moved(now.fields, from, by) }));
  const remove = (field: TemplateField): void => {
    edit(removeField(field.key));
    close();
  };

  return (
    <Sections>
      <Section title="What orderers fill in">
        <Txt kind="small">They can change these and nothing else.</Txt>
        <Column gap="none">
          {design.fields.map((field, index) => (
            <Column key={field.key} gap="none">
              <Rule />
              <Row gap="none">
                <Tap onPress={() => setOpen({ field })} style={styles.field}>
                  <Txt kind="control" numberOfLines={1}>
                    {field.label}
                  </Txt>
                  <Txt kind="small">{summaryOf(field)}</Txt>
                </Tap>
                <IconButton
                  label={`Move ${field.label} up`}
                  icon={ChevronUp}
                  disabled={index === 0}
                  onPress={() => move(index, -1)}
                />
                <IconButton
                  label={`Move ${field.label} down`}
                  icon={ChevronDown}
                  disabled={index === design.fields.length - 1}
                  onPress={() => move(index, 1)}
                />
              </Row>
            </Column>
          ))}
        </Column>
        <Button
          label="New field"
          icon={Plus}
          look="soft"
          small
          onPress={() => setOpen({ field: null })}
        />
      </Section>
      <DatasetSection editor={editor} />
      {open && (
        <FieldDialog
          design={design}
          field={open.field}
          onSave={field =>
            opened ? edit(putField(field)) : editor.add(newText(editor, tokenOf(field)), field)
          }
          onRemove={opened ? () => remove(opened) : undefined}
          onClose={close}
        />
      )}
    </Sections>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, paddingVertical: 9 } });
