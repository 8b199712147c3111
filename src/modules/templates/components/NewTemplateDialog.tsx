import type { ReactElement } from 'react';
import { saveTemplateCall } from '../../../../domain/templates/contracts';
import type { TemplateDesign } from '../../../../domain/templates/template';
import { TRIM_PRESETS } from '../../../../domain/templates/trim';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { FormDialog, TextField } from '../../../common/ui';
import { blankDesign } from '../services/designEdits';
import { TrimFields } from './TrimFields';

interface Props {
  copyOf?: TemplateDesign;
  onCreated: (templateId: string) => void;
  onClose: () => void;
}

export function NewTemplateDialog({ copyOf, onCreated, onClose }: Props): ReactElement {
  const design = copyOf
    ? { ...copyOf, name: `${copyOf.name} copy` }
    : blankDesign('', TRIM_PRESETS['Business card']);
  const form = useCallForm(saveTemplateCall, { target: null, design }, ({ id }) => {
    onClose();
    onCreated(id);
  });
  const name = form.bind('design.name');
  return (
    <FormDialog
      title={copyOf ? 'Copy template' : 'New template'}
      submitLabel="Create"
      form={form}
      onClose={onClose}
    >
      <TextField label="Name" autoFocus onEnter={form.submit} {...name} />
      {!copyOf && (
        <TrimFields
          value={form.values.design.trim}
          onChange={trim => form.bind('design').onChange(blankDesign(name.value, trim))}
        />
      )}
    </FormDialog>
  );
}
