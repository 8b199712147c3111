import { useState, type ReactElement } from 'react';
import { templateSchema, type TemplateDesign } from '../../../../../domain/templates/template';
import type { Bound } from '../../../../common/hooks/useFields';
import { Button, Row } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import { limitsOf } from '../../services/limitsOf';
import { MeasureField } from '../MeasureField';
import { TrimFields } from '../TrimFields';
import { NameField } from './NameField';
import { PageSection } from './PageSection';
import { Section, Sections } from './Section';
import { VersionsDialog } from './VersionsDialog';

export function SetupPanel({ editor }: { editor: Editor }): ReactElement {
  const { design, edit } = editor;
  const [showingVersions, setShowingVersions] = useState(false);
  const setting = <Name extends keyof TemplateDesign>(name: Name): Bound<TemplateDesign[Name]> => ({
    value: design[name],
    onChange: value => edit(now => ({ ...now, [name]: value }), name),
  });
  const margin = (label: string, name: 'bleed' | 'safeMargin'): ReactElement => (
    <MeasureField
      label={label}
      unit={design.trim.unit}
      {...limitsOf(templateSchema.shape[name])}
      {...setting(name)}
    />
  );

  return (
    <Sections>
      <PageSection key={editor.pageIndex} editor={editor} />
      <Section title="Whole template">
        <NameField label="Template name" {...setting('name')} />
        <TrimFields {...setting('trim')} />
        <Row align="flex-start">
          {margin('Bleed', 'bleed')}
          {margin('Safe margin', 'safeMargin')}
        </Row>
        <Button
          label="Published versions"
          look="quiet"
          small
          onPress={() => setShowingVersions(true)}
        />
      </Section>
      {showingVersions && (
        <VersionsDialog editor={editor} onClose={() => setShowingVersions(false)} />
      )}
    </Sections>
  );
}
