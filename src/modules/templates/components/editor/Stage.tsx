import Magnet from 'lucide-react-native/icons/magnet';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import type { Trial } from '../../../../../domain/templates/trialValues';
import type { Bound } from '../../../../common/hooks/useFields';
import { useLayout } from '../../../../common/hooks/useLayout';
import { Column, optionsOf, Row, Segments, ToggleButton } from '../../../../common/ui';
import { corner, makeStyles, space } from '../../../../theme';
import type { DraftArtwork, Review } from '../../hooks/useDraftArtwork';
import type { Editor } from '../../hooks/useEditor';
import { useEditorLayout } from '../../hooks/useEditorLayout';
import { useViewport } from '../../hooks/useViewport';
import { ZoomButtons } from '../ZoomButtons';
import { Canvas } from './Canvas';
import { ChecksButton } from './Checks';
import { Legend } from './Legend';
import { PageTabs } from './PageTabs';

const ROOM_FOR_WORDS = 600;
const TRIALS = optionsOf({ sample: 'Sample', longest: 'Longest' });

interface Props {
  editor: Editor;
  artwork: DraftArtwork;
  review: Review | undefined;
  trial: Bound<Trial>;
  /** The stage takes the room of the panel under it. */
  expanded: Bound<boolean>;
}

/** The page, with the controls for looking at it. */
export function Stage({ editor, artwork, review, trial, expanded }: Props): ReactElement {
  const styles = useStyles();
  const { beside, narrow } = useEditorLayout();
  const viewport = useViewport(editor.design);
  const [snapping, setSnapping] = useState(true);
  const roomy = viewport.stage.width >= ROOM_FOR_WORDS * useLayout().textScale;
  const edge = narrow ? space.sm : space.ms;

  return (
    <Column gap="none" grow style={{ paddingVertical: edge }}>
      <Row gap="sm" style={[styles.bar, { paddingHorizontal: edge }]}>
        <PageTabs editor={editor} />
        <ChecksButton editor={editor} review={review} worded={roomy} />
      </Row>
      <Canvas editor={editor} artwork={artwork} viewport={viewport} snapping={snapping} />
      <Row wrap={!roomy} gap="sm" style={[styles.bar, { paddingHorizontal: edge }]}>
        <Segments<Trial> label="Preview values" options={TRIALS} look="floating" {...trial} />
        {roomy && <Legend />}
        <Row gap="none" style={styles.cluster}>
          <ToggleButton label="Snap" icon={Magnet} value={snapping} onChange={setSnapping} />
          <ZoomButtons {...viewport} />
          {!beside && <ToggleButton label="Larger page" icon={Maximize2} {...expanded} />}
        </Row>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  bar: { justifyContent: 'space-between' },
  cluster: { borderRadius: corner.pill, backgroundColor: theme.card },
}));
