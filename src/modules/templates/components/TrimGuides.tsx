import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Layout } from '../../../../artwork/types';
import { useTheme } from '../../../theme';
import { GUIDE_LINES } from './sheetColours';

/** How far the crop marks reach beyond the sheet, on screen. */
const MARK_REACH = 20;
const MARK_GAP = 6;

interface Props {
  layout: Pick<Layout, 'width' | 'height' | 'bleed'>;
  scale: number;
  safeMargin?: number;
}

/** Lies over a sheet that is shown with its bleed: the trim line, safe area and crop marks. */
export function TrimGuides({ layout, scale, safeMargin = 0 }: Props): ReactElement {
  const theme = useTheme();
  const edge = MARK_REACH + layout.bleed * scale;
  const [width, height] = [layout.width * scale + 2 * edge, layout.height * scale + 2 * edge];
  const length = MARK_REACH - MARK_GAP;
  const marks = [
    ...[edge, width - edge].map(x => `M${x} 0v${length}M${x} ${height}v${-length}`),
    ...[edge, height - edge].map(y => `M0 ${y}h${length}M${width} ${y}h${-length}`),
  ];
  const outline = (inset: number, line: keyof typeof GUIDE_LINES): ReactElement => (
    <Rect
      x={inset}
      y={inset}
      width={Math.max(width - 2 * inset, 0)}
      height={Math.max(height - 2 * inset, 0)}
      fill="none"
      {...GUIDE_LINES[line]}
    />
  );
  return (
    <View aria-hidden style={styles.over}>
      <Svg width={width} height={height}>
        <Path d={marks.join('')} stroke={theme.quiet} />
        {outline(edge, 'trim')}
        {safeMargin > 0 && outline(edge + safeMargin * scale, 'safe')}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', left: -MARK_REACH, top: -MARK_REACH, pointerEvents: 'none' },
});
