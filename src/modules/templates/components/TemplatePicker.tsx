import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState, type ReactElement } from 'react';
import { formatTrim } from '../../../../domain/templates/trimWords';
import { countOf, dotted } from '../../../../domain/words';
import type { Bound } from '../../../common/hooks/useFields';
import { RecordPicker } from '../../../common/ui';
import { useTemplate, useTemplates } from '../hooks/useTemplates';

export function TemplatePicker({ value, onChange, error }: Bound<string | null>): ReactElement {
  const chosen = useTemplate(value).data;
  const [draftName, setDraftName] = useState<string>();
  return (
    <RecordPicker
      label="Template"
      hint="With a template, orderers fill in its fields and see a proof."
      noneLabel="No template"
      icon={LayoutTemplate}
      error={draftName ? `${draftName} is a draft. Publish it under Templates first` : error}
      shown={value && (chosen?.name ?? '')}
      chosenId={value}
      useChoices={useTemplates}
      describe={({ name, trim, fields, publishedVersionId }) => ({
        title: name,
        subtitle: dotted(
          formatTrim(trim),
          countOf(fields.length, 'field'),
          !publishedVersionId && 'Not published yet',
        ),
      })}
      onChoose={template => {
        const isDraft = template?.publishedVersionId === null;
        setDraftName(isDraft ? template.name : undefined);
        if (!isDraft) onChange(template?.id ?? null);
      }}
    />
  );
}
