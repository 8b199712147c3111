import clamp from 'lodash/clamp';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Size } from '../../../../artwork/types';
import {
  describeValues,
  reasonsFor,
  type Personalisation,
} from '../../../../domain/personalisation/values';
import { fieldKeysOf } from '../../../../domain/templates/template';
import { formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useSoftKeyboard } from '../../../common/hooks/useSoftKeyboard';
import { Chips, Column, Loaded, Pill, Row, Txt, type Loadable } from '../../../common/ui';
import { corner, makeStyles, space } from '../../../theme';
import type { Artwork } from '../../templates/hooks/useArtwork';
import { MOST_ZOOM } from '../../templates/hooks/useViewport';
import { ProofSheet } from './ProofSheet';
import { ZoomButtons } from './ZoomButtons';

interface Props {
  artwork: Loadable<Artwork>;
  values: Personalisation;
  /** The field being typed in, whose page is shown and whose place is outlined. */
  focusedKey?: string | null;
  /** Something wrong that the layout cannot know of. */
  fault?: string;
  action: ReactNode;
  pager?: ReactNode;
  caption?: string;
}

/** A proof on its grey ground, with the controls for looking at it. */
export function ProofStage(props: Props): ReactElement {
  const { artwork, values, focusedKey = null, fault, action, pager, caption } = props;
  const styles = useStyles();
  const { wide, narrow } = useLayout();
  // Above a keyboard there is room for the proof or its controls, and not for both.
  const withControls = !useSoftKeyboard() || wide;
  const [size, setSize] = useState<Size | null>(null);
  const [zoom, setZoom] = useState(1);
  const zoomBy = useCallback((by: number) => setZoom(now => clamp(now * by, 1, MOST_ZOOM)), []);

  const { pages = [], fields = [] } = artwork.data?.inputs.template ?? {};
  const outlines = pages.map(({ elements }) =>
    elements.filter(element => focusedKey !== null && fieldKeysOf(element).includes(focusedKey)),
  );
  const [shown, setShown] = useState({ page: 0, focusedKey });
  if (shown.focusedKey !== focusedKey) {
    const itsPage = outlines.findIndex(boxes => boxes.length > 0);
    const stays = itsPage < 0 || Boolean(outlines[shown.page]?.length);
    setShown({ page: stays ? shown.page : itsPage, focusedKey });
  }
  const pageIndex = shown.page < pages.length ? shown.page : 0;

  const layout = useMemo(() => artwork.data?.layOut(values), [artwork.data, values]);
  const toFix = fault ? 1 : reasonsFor(fields, layout?.problems ?? []).length;
  const edge = narrow ? space.sm : space.md;

  return (
    <View style={[styles.stage, { paddingVertical: withControls ? edge : 0 }]}>
      {withControls && (
        <Row gap="sm" align="flex-start" style={{ paddingHorizontal: edge }}>
          <Column grow>
            {pages.length > 1 && (
              <Chips
                label="Page"
                scrolls
                options={pages.map(({ name }, index) => ({ value: index, label: name }))}
                value={pageIndex}
                onChange={page => setShown({ page, focusedKey })}
              />
            )}
          </Column>
          {action}
        </Row>
      )}
      <GestureHandlerRootView
        style={styles.window}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Loaded from={artwork} skeleton={{ rows: 1, height: size?.height ?? 0 }}>
          {loaded =>
            size &&
            layout && (
              <ProofSheet
                artwork={loaded}
                layout={layout}
                pageIndex={pageIndex}
                label={`Proof, ${pages[pageIndex]?.name}: ${describeValues(fields, values)}`}
                outlined={outlines[pageIndex] ?? []}
                size={size}
                zoom={zoom}
                zoomBy={zoomBy}
              />
            )
          }
        </Loaded>
      </GestureHandlerRootView>
      {withControls && (
        <Row gap="sm" style={{ paddingHorizontal: edge }}>
          <Row grow>
            {pager}
            {layout && !(narrow && pager) && (
              <View>
                <Pill
                  label={toFix > 0 ? `${formatCount(toFix)} to put right` : 'Ready to print'}
                  mood={toFix > 0 ? 'caution' : 'good'}
                />
              </View>
            )}
            <Txt kind="small" grow numberOfLines={2}>
              {caption ?? 'Dashed line is the trim'}
            </Txt>
          </Row>
          <ZoomButtons zoom={zoom} most={MOST_ZOOM} step={1.45} zoomBy={zoomBy} />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  stage: { flex: 1, overflow: 'hidden', borderRadius: corner.lg, backgroundColor: theme.well },
  window: { flex: 1 },
}));
