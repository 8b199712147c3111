import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StoredBrandKit, Template } from '../../../../../domain/templates/stored';
import type { Trial } from '../../../../../domain/templates/trialValues';
import { useLeaveGuard } from '../../../../common/hooks/useLeaveGuard';
import { useSoftKeyboard } from '../../../../common/hooks/useSoftKeyboard';
import { Button, DiscardDialog, Row } from '../../../../common/ui';
import { makeStyles, space } from '../../../../theme';
import { useDraftArtwork, useReview } from '../../hooks/useDraftArtwork';
import { useEditor } from '../../hooks/useEditor';
import { useEditorLayout } from '../../hooks/useEditorLayout';
import { useSaving } from '../../hooks/useSaving';
import { useShortcuts } from '../../hooks/useShortcuts';
import { standingOf } from '../../services/standing';
import { Well } from '../Well';
import { EditorHeader } from './EditorHeader';
import { EditorNotices } from './EditorNotices';
import { PdfDialog } from './PdfDialog';
import { PublishDialog } from './PublishDialog';
import { SidePanel } from './SidePanel';
import { Stage } from './Stage';
import { Toolbox } from './Toolbox';

export function TemplateEditor(props: { template: Template; kit: StoredBrandKit }): ReactElement {
  const { template, kit } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { beside, narrow } = useEditorLayout();
  const [trial, setTrial] = useState<Trial>('sample');
  const [expanded, setExpanded] = useState(false);
  const [publishingAs, setPublishingAs] = useState<number | null>(null);
  const closePublishing = (): void => setPublishingAs(null);

  const editor = useEditor(template, kit);
  const saving = useSaving(template, editor, closePublishing);
  const artwork = useDraftArtwork(editor, trial);
  const review = useReview(editor);
  const leaving = useLeaveGuard(saving.dirty);
  useShortcuts(editor);

  // Above a phone's keyboard there is room for the panel alone.
  const panelOnly = useSoftKeyboard() && narrow;
  const sketch = artwork.data?.complete ? artwork.data.sketch(editor.design, editor.page) : null;
  const gap = narrow ? space.sm : space.ms;
  const edge = narrow ? space.sm : space.md;
  const frame = {
    gap,
    paddingTop: edge,
    paddingLeft: edge + insets.left,
    paddingRight: edge + insets.right,
    paddingBottom: Math.max(edge, insets.bottom),
  };

  const actions = (
    <Row gap="sm">
      <Button
        label="Save draft"
        look="outline"
        grow={narrow}
        online
        disabled={!saving.dirty || saving.pending !== null}
        pending={saving.pending === 'draft'}
        onPress={saving.saveDraft}
      />
      <Button
        label="Publish"
        grow={narrow}
        online
        disabled={!(saving.dirty || template.unpublished) || saving.pending !== null}
        onPress={() => {
          saving.clearProblem();
          setPublishingAs(template.publishedNumber + 1);
        }}
      />
    </Row>
  );

  return (
    <View role="main" style={[styles.screen, frame]}>
      <EditorHeader
        editor={editor}
        status={saving.dirty ? 'Unsaved changes' : standingOf(template).label}
      >
        {!narrow && actions}
      </EditorHeader>
      {publishingAs === null && <EditorNotices editor={editor} saving={saving} />}
      <View style={[styles.fill, beside && styles.across, { gap }]}>
        <View style={[styles.work, beside && styles.across, panelOnly && styles.hidden, { gap }]}>
          <Toolbox editor={editor} />
          <Well from={artwork}>
            {loaded => (
              <Stage
                editor={editor}
                artwork={loaded}
                review={review}
                trial={{ value: trial, onChange: setTrial }}
                expanded={{ value: expanded, onChange: setExpanded }}
              />
            )}
          </Well>
        </View>
        {(beside || !expanded) && <SidePanel editor={editor} problems={sketch?.problems} />}
      </View>
      {narrow && !panelOnly && actions}
      {publishingAs !== null && (
        <PublishDialog
          editor={editor}
          saving={saving}
          review={review}
          number={publishingAs}
          onClose={closePublishing}
        />
      )}
      {editor.waitingPdf && <PdfDialog editor={editor} {...editor.waitingPdf} />}
      {leaving && <DiscardDialog {...leaving} />}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.page },
  fill: { flex: 1 },
  work: { flex: 1.4, minWidth: 0 },
  across: { flexDirection: 'row' },
  hidden: { display: 'none' },
}));
