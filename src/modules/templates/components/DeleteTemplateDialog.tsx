import type { ReactElement } from 'react';
import { deleteTemplateCall } from '../../../../domain/templates/contracts';
import type { Template } from '../../../../domain/templates/stored';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, Txt } from '../../../common/ui';

interface Props {
  template: Template;
  onClose: () => void;
}

export function DeleteTemplateDialog({ template, onClose }: Props): ReactElement {
  const form = useCallForm(deleteTemplateCall, { templateId: template.id }, () => {
    announce('Template deleted');
    onClose();
  });
  return (
    <FormDialog
      title={`Delete ${template.name}?`}
      submitLabel="Delete"
      destructive
      width={440}
      form={form}
      onClose={onClose}
    >
      <Txt>This cannot be undone. Orders already placed keep their artwork.</Txt>
    </FormDialog>
  );
}
