import clamp from 'lodash/clamp';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Size } from '../../../../artwork/types';
import type { PhotoValue } from '../../../../domain/templates/photoValue';
import type { Bound } from '../../../common/hooks/useFields';
import { Button, Dialog, IconButton, Notice, Row, Txt } from '../../../common/ui';
import { corner, makeStyles } from '../../../theme';
import { SHEET_COLOURS } from '../../templates/components/sheetColours';
import { ZoomButtons } from '../../templates/components/ZoomButtons';
import type { Point } from '../../templates/services/dragging';
import { usePinchAndPan } from '../hooks/usePinchAndPan';

const TABLE_HEIGHT = 320;
const MARGIN = 36;
const MOST_ZOOM = 10;
const NUDGE = 16;
const NUDGES = [
  { label: 'Move left', icon: ArrowLeft, by: { x: -NUDGE, y: 0 } },
  { label: 'Move up', icon: ArrowUp, by: { x: 0, y: -NUDGE } },
  { label: 'Move down', icon: ArrowDown, by: { x: 0, y: NUDGE } },
  { label: 'Move right', icon: ArrowRight, by: { x: NUDGE, y: 0 } },
];

interface Props extends Bound<PhotoValue> {
  title: string;
  address: string | undefined;
  pixels: Size;
  frame: Size;
  onClose: () => void;
}

const scaled = ({ width, height }: Size, by: number): Size => ({
  width: width * by,
  height: height * by,
});

/** Shows the whole photo behind its frame. Each change goes straight to the proof. */
export function CropDialog(props: Props): ReactElement {
  const { title, address, pixels, frame, value, error, onChange, onClose } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(TABLE_HEIGHT);
  const opening = scaled(
    frame,
    Math.min((width - 2 * MARGIN) / frame.width, (TABLE_HEIGHT - 2 * MARGIN) / frame.height),
  );
  const cover = Math.max(opening.width / pixels.width, opening.height / pixels.height);
  const photo = scaled(pixels, cover * value.zoom);
  const spare = { x: photo.width - opening.width, y: photo.height - opening.height };

  // A gesture can report several times between two renders.
  const latest = useRef(value);
  const change = (changed: Partial<PhotoValue>): void => {
    latest.current = { ...latest.current, ...changed };
    onChange(latest.current);
  };
  const slid = (axis: 'x' | 'y', by: number): number =>
    clamp(latest.current[axis] - (spare[axis] > 0.5 ? by / spare[axis] : 0), 0, 1);
  const panBy = ({ x, y }: Point): void => change({ x: slid('x', x), y: slid('y', y) });
  const zoomBy = (factor: number): void =>
    change({ zoom: clamp(latest.current.zoom * factor, 1, MOST_ZOOM) });
  const gesture = usePinchAndPan({ zoomBy, panBy });

  const placed = { ...photo, left: -spare.x * value.x, top: -spare.y * value.y };
  const picture = (opacity: number): ReactElement => (
    <Image source={{ uri: address }} style={[styles.photo, placed, { opacity }]} />
  );
  return (
    <Dialog title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <GestureHandlerRootView
        style={styles.table}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            accessible
            role="img"
            aria-label="The photo in its frame"
            style={styles.centre}
          >
            <View style={[styles.still, opening]}>
              {picture(0.3)}
              <View style={styles.opening}>{picture(1)}</View>
            </View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row gap="none">
        <Row gap="none" grow>
          {NUDGES.map(({ by, ...button }) => (
            <IconButton key={button.label} {...button} onPress={() => panBy(by)} />
          ))}
        </Row>
        <ZoomButtons zoom={value.zoom} mostZoom={MOST_ZOOM} step={1.2} zoomBy={zoomBy} />
      </Row>
      <Notice mood="danger" message={error} />
      {!error && <Txt kind="small">Drag the photo into place. What is faded is cropped off.</Txt>}
    </Dialog>
  );
}

const useStyles = makeStyles(theme => ({
  table: {
    height: TABLE_HEIGHT,
    overflow: 'hidden',
    borderRadius: corner.md,
    backgroundColor: theme.well,
  },
  centre: { height: TABLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  still: { pointerEvents: 'none' },
  photo: { position: 'absolute' },
  opening: { flex: 1, overflow: 'hidden', boxShadow: `0 0 0 2px ${SHEET_COLOURS.selection}` },
}));
