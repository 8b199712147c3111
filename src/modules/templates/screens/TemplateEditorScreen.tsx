import { useState, type ReactElement } from 'react';
import type { Template } from '../../../../domain/templates/stored';
import { Loaded, Page, together } from '../../../common/ui';
import { TemplateEditor } from '../components/editor/TemplateEditor';
import { useBrandKit, useTemplate } from '../hooks/useTemplates';

export function TemplateEditorScreen({ templateId }: { templateId: string }): ReactElement {
  const live = useTemplate(templateId);
  const kit = useBrandKit();
  // If someone else deletes it, the editor stays open with its edits.
  const [template, setTemplate] = useState<Template | null>(null);
  if (live.data && live.data !== template) setTemplate(live.data);

  if (template?.id === templateId && kit.data) {
    return <TemplateEditor key={templateId} template={template} kit={kit.data} />;
  }
  const missing = live.data === null || kit.data === null;
  return (
    <Page back title="Template">
      <Loaded
        from={{ ...together({ live, kit }), data: missing ? null : undefined }}
        skeleton={{ rows: 1, height: 560 }}
      >
        {() => null}
      </Loaded>
    </Page>
  );
}
