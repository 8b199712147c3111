import clamp from 'lodash/clamp';
import Magnet from 'lucide-react-native/icons/magnet';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Size } from '../../../../../artwork/types';
import type { Trial } from '../../../../../domain/templates/trialValues';
import type { Bound } from '../../../../common/hooks/useFields';
import { IconButton, Loaded, optionsOf, Row, type Loadable } from '../../../../common/ui';
import { corner, makeStyles, space } from '../../../../theme';
import type { DraftArtwork, Review } from '../../hooks/useDraftArtwork';
import type { Editor } from '../../hooks/useEditor';
import { useEditorLayout } from '../../hooks/useEditorLayout';
import { MOST_ZOOM } from '../../hooks/useViewport';
import { Segments, ToggleButton } from '../../../../common/ui/Segments';
import { Canvas } from './Canvas';
import { ChecksButton } from './Checks';
import { Legend } from './Legend';
import { PageTabs } from './PageTabs';

const ZOOM_STEP = 1.45;
const ROOM_FOR_WORDS = 600;
const TRIALS = optionsOf({ sample: 'Sample', longest: 'Longest' });

interface Props {
  editor: Editor;
  artwork: Loadable<DraftArtwork>;
  review: Review | undefined;
  trial: Bound<Trial>;
  /** The stage takes the room of the panel under it. */
  expanded: Bound<boolean>;
}

/** The page on its grey ground, with the controls for looking at it. */
export function Stage({ editor, artwork, review, trial, expanded }: Props): ReactElement {
  const styles = useStyles();
  const { beside, narrow } = useEditorLayout();
  const [size, setSize] = useState<Size | null>(null);
  const [zoom, setZoom] = useState(1);
  const [snapping, setSnapping] = useState(true);
  const zoomBy = (factor: number): void => setZoom(now => clamp(now * factor, 1, MOST_ZOOM));
  const roomy = (size?.width ?? 0) >= ROOM_FOR_WORDS;
  const edge = narrow ? space.sm : space.ms;

  return (
    <View style={[styles.stage, { paddingVertical: edge }]}>
      <Row gap="sm" style={[styles.bar, { paddingHorizontal: edge }]}>
        <PageTabs editor={editor} />
        <ChecksButton editor={editor} review={review} worded={roomy} />
      </Row>
      <GestureHandlerRootView
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Loaded from={artwork} skeleton={{ rows: 1, height: size?.height ?? 0 }}>
          {loaded =>
            size && (
              <Canvas
                editor={editor}
                artwork={loaded}
                size={size}
                zoom={zoom}
                zoomBy={zoomBy}
                snapping={snapping}
              />
            )
          }
        </Loaded>
      </GestureHandlerRootView>
      <Row gap="sm" style={[styles.bar, { paddingHorizontal: edge }]}>
        <Segments<Trial> label="Preview values" options={TRIALS} look="floating" {...trial} />
        {roomy && <Legend />}
        <Row gap="none" style={styles.cluster}>
          <ToggleButton label="Snap" icon={Magnet} value={snapping} onChange={setSnapping} />
          <IconButton
            label="Zoom out"
            icon={ZoomOut}
            disabled={zoom === 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            label="Zoom in"
            icon={ZoomIn}
            disabled={zoom === MOST_ZOOM}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
          {!beside && <ToggleButton label="Larger page" icon={Maximize2} {...expanded} />}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  stage: { flex: 1, overflow: 'hidden', borderRadius: corner.lg, backgroundColor: theme.well },
  bar: { justifyContent: 'space-between' },
  canvas: { flex: 1 },
  cluster: { borderRadius: corner.pill, backgroundColor: theme.card },
}));
