import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { bleedBox } from '../../../../artwork/paths';
import type { Viewport } from '../hooks/useViewport';
import { ArtworkView, type ArtworkViewProps } from './ArtworkView';
import { SHEET_SHADOW } from './sheetColours';
import { TrimGuides } from './TrimGuides';

interface Props extends Omit<ArtworkViewProps, 'scale' | 'withBleed'> {
  viewport: Viewport;
  gesture: ComposedGesture;
  safeMargin?: number;
  /** Marks that lie over the page, placed by `viewport.frameOf`. */
  children: ReactNode;
}

/** One page with its bleed and trim line, as far as the viewport shows it. */
export function SheetWindow({
  viewport,
  gesture,
  safeMargin,
  children,
  ...view
}: Props): ReactElement {
  const { layout } = view;
  const { scale, stage, setStage, frameOf } = viewport;
  return (
    <GestureHandlerRootView
      style={styles.window}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      {stage.width > 0 && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} tabIndex={-1} style={styles.window}>
            <View style={[styles.sheet, frameOf(bleedBox(layout, layout.bleed))]}>
              <ArtworkView {...view} scale={scale} withBleed />
              <TrimGuides layout={layout} scale={scale} safeMargin={safeMargin} />
            </View>
            <View aria-hidden style={styles.marks}>
              {children}
            </View>
          </View>
        </GestureDetector>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  sheet: { ...SHEET_SHADOW, position: 'absolute', pointerEvents: 'none' },
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
