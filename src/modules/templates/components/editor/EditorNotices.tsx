import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { announce, Button, IconButton, Notice } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import type { Saving } from '../../hooks/useSaving';
import { NewTemplateDialog } from '../NewTemplateDialog';

export function EditorNotices({
  editor,
  saving,
}: {
  editor: Editor;
  saving: Saving;
}): ReactElement {
  const [copying, setCopying] = useState(false);
  const { problem, clearProblem } = saving;
  const dismiss = (clear: () => void) => <IconButton label="Dismiss" icon={X} onPress={clear} />;
  // After someone else's save or delete, a copy is the way to keep these edits.
  const keepEdits = (problem?.code === 'stale' || problem?.code === 'notFound') && (
    <Button label="Save a copy" look="outline" small onPress={() => setCopying(true)} />
  );
  return (
    <>
      <Notice
        mood="danger"
        message={problem?.message}
        action={keepEdits || dismiss(clearProblem)}
      />
      <Notice
        mood="danger"
        message={editor.notice}
        action={dismiss(() => editor.showNotice(null))}
      />
      {copying && (
        <NewTemplateDialog
          copyOf={editor.design}
          onClose={() => setCopying(false)}
          onCreated={() => {
            clearProblem();
            announce('Your copy is under Templates');
          }}
        />
      )}
    </>
  );
}
