import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Box } from '../../../../../artwork/types';
import type { LengthUnit } from '../../../../../domain/templates/trim';
import { formatLength, formatTrim } from '../../../../../domain/templates/trimWords';
import { Txt } from '../../../../common/ui';
import { corner, space } from '../../../../theme';
import type { Viewport } from '../../hooks/useViewport';
import { handlePoint, HANDLES, type Dragged, type Grip } from '../../services/dragging';
import { SHEET_COLOURS } from '../sheetColours';

const HANDLE = 12;
const BADGE = 22;
const READOUT_WIDTH = 200;

interface Placed {
  box: Box;
  viewport: Viewport;
}

export function FaultFrame({ box, viewport }: Placed): ReactElement {
  return <View style={[styles.fault, viewport.frameOf(box)]} />;
}

export function SelectionFrame({
  box,
  viewport,
  locked,
}: Placed & { locked: boolean }): ReactElement {
  const frame = viewport.frameOf(box);
  const hasRoom = (grip: Grip): boolean =>
    (grip.x !== 0 || frame.width > 3 * HANDLE) && (grip.y !== 0 || frame.height > 3 * HANDLE);
  const around = (grip: Grip, side: number): { left: number; top: number } => {
    const { x, y } = handlePoint({ ...frame, x: frame.left, y: frame.top }, grip);
    return { left: x - side / 2, top: y - side / 2 };
  };
  return (
    <>
      <View style={[styles.selection, frame]} />
      {locked ? (
        <View style={[styles.badge, around({ x: 1, y: -1 }, BADGE)]}>
          <Lock size={12} strokeWidth={2.5} color={SHEET_COLOURS.paper} />
        </View>
      ) : (
        HANDLES.filter(hasRoom).map(grip => (
          <View key={`${grip.x} ${grip.y}`} style={[styles.handle, around(grip, HANDLE)]} />
        ))
      )}
    </>
  );
}

/** The lines that a drag has snapped to, and its numbers. */
export function DragAids(props: Placed & Dragged & { grip: Grip; unit: LengthUnit }): ReactElement {
  const { box, guides, grip, unit, viewport } = props;
  const frame = viewport.frameOf(box);
  const crossing = viewport.frameOf({ ...box, x: guides.x ?? 0, y: guides.y ?? 0 });
  const under = {
    left: frame.left + (frame.width - READOUT_WIDTH) / 2,
    top: frame.top + frame.height + space.ms,
  };
  return (
    <>
      {guides.x !== undefined && <View style={[styles.upright, { left: crossing.left - 0.5 }]} />}
      {guides.y !== undefined && <View style={[styles.level, { top: crossing.top - 0.5 }]} />}
      <View style={[styles.readout, under]}>
        <Txt kind="tiny" style={styles.figures}>
          {grip.x || grip.y
            ? formatTrim({ ...box, unit })
            : `X ${formatLength(box.x, unit)}  Y ${formatLength(box.y, unit)} ${unit}`}
        </Txt>
      </View>
    </>
  );
}

const { paper, selection, snap, fault } = SHEET_COLOURS;
const styles = StyleSheet.create({
  fault: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: fault,
    backgroundColor: `${fault}1f`,
  },
  selection: {
    position: 'absolute',
    borderWidth: 1.5,
    borderColor: selection,
    boxShadow: `0 0 0 1px ${paper}99`,
  },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    borderWidth: 1.5,
    borderColor: selection,
    backgroundColor: paper,
  },
  badge: {
    position: 'absolute',
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE / 2,
    backgroundColor: selection,
  },
  upright: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: snap },
  level: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: snap },
  readout: { position: 'absolute', width: READOUT_WIDTH, alignItems: 'center' },
  figures: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.sm,
    color: paper,
    backgroundColor: selection,
    fontVariant: ['tabular-nums'],
  },
});
