import { scaleBand, scaleLinear } from 'd3-scale';
import clamp from 'lodash/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Button, IconButton, Row, Txt } from '../../../common/ui';
import { corner, FLOATING, makeStyles, space, typeScale, useTheme } from '../../../theme';

export interface ChartBar {
  /** Under the bar: "Dec 9". */
  tick: string;
  /** In full: "Dec 9, 2026". */
  title: string;
  value: number;
  previous: number;
  /** Its time has not ended, so it may still grow. */
  running: boolean;
  open: () => void;
}

interface Props {
  bars: ChartBar[];
  /** Ticks fall on multiples of this. */
  wholeUnit: number;
  formatTick: (value: number) => string;
  formatValue: (value: number) => string;
}

const HEIGHT = 200;
const TOP = 10;
const BASELINE = HEIGHT - 24;
const TICK_COUNT = 3;
const DIGIT_WIDTH = 7.5;
const LABEL_WIDTH = 44;
const WIDEST_BAR = 56;
const CALLOUT_WIDTH = 244;

function Plot({
  bars,
  wholeUnit,
  formatTick,
  formatValue,
  width,
}: Props & { width: number }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [chosen, setChosen] = useState<{ index: number; calloutAt: number } | null>(null);
  const [hovered, setHovered] = useState<number | null>(null);
  const pressedAt = useRef<number>(undefined);
  const touched = bars[chosen?.index ?? hovered ?? -1];

  const tallest = Math.max(
    TICK_COUNT * wholeUnit,
    ...bars.flatMap(bar => [bar.value, bar.previous]),
  );
  const y = scaleLinear([0, tallest], [BASELINE, TOP]).nice(TICK_COUNT);
  const ticks = y.ticks(TICK_COUNT);
  const left = Math.max(...ticks.map(tick => formatTick(tick).length)) * DIGIT_WIDTH + space.ms;
  const x = scaleBand(
    bars.map(bar => bar.title),
    [left, width],
  );
  const middleOf = (bar: ChartBar): number => (x(bar.title) ?? 0) + x.step() / 2;
  const barWidth = Math.min(x.step() * 0.68, WIDEST_BAR);
  const labelRoom = Math.max(...bars.map(bar => bar.tick.length)) * DIGIT_WIDTH * 1.8;
  const labelEvery = Math.ceil(labelRoom / x.step());
  const lettering = { fontFamily: typeScale.small.fontFamily, fontSize: 12, fill: theme.quiet };

  const column = (
    bar: ChartBar,
    value: number,
    shift: number,
    fill: string,
  ): ReactElement | null => {
    if (value === 0) return null;
    const height = Math.max(BASELINE - y(value), 3);
    const start = middleOf(bar) - barWidth / 2 + shift;
    const rx = Math.min(4, barWidth / 3, height / 2);
    return (
      <Rect x={start} y={BASELINE - height} width={barWidth} height={height} rx={rx} fill={fill} />
    );
  };
  /** Beside the bar, on whichever side has more room. */
  const calloutLeft = (bar: ChartBar): number => {
    const [middle, clear] = [middleOf(bar), barWidth / 2 + space.sm];
    return middle > width / 2 ? middle - clear - CALLOUT_WIDTH : middle + clear;
  };
  const indexAt = (across: number): number =>
    clamp(Math.floor((across - left) / x.step()), 0, bars.length - 1);
  /** A key press has no position, so it starts from the latest bar. */
  const choose = (): void => {
    const index = indexAt(pressedAt.current ?? width);
    const bar = bars[index];
    setChosen(bar && index !== chosen?.index ? { index, calloutAt: calloutLeft(bar) } : null);
  };

  return (
    <>
      <Svg aria-hidden width={width} height={HEIGHT}>
        {ticks.map(tick => (
          <G key={tick}>
            <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={theme.well} />
            <SvgText {...lettering} x={left - space.sm} y={y(tick) + 4} textAnchor="end">
              {formatTick(tick)}
            </SvgText>
          </G>
        ))}
        {bars.map((bar, index) => (
          <G key={bar.title}>
            <G opacity={touched && touched !== bar ? 0.45 : 1}>
              {column(bar, bar.previous, -barWidth * 0.22, theme.border)}
              {column(bar, bar.value, 0, bar.running ? theme.accent : theme.brandText)}
            </G>
            {index % labelEvery === 0 && (
              <SvgText
                {...lettering}
                x={Math.min(middleOf(bar), width - LABEL_WIDTH / 2)}
                y={HEIGHT - 4}
                textAnchor="middle"
              >
                {bar.tick}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
      {/* Bars are too thin for a finger, so a press takes the nearest and the arrows correct it. */}
      <Pressable
        role="button"
        aria-label="Choose a bar"
        onPointerMove={({ nativeEvent }) =>
          nativeEvent.pointerType === 'mouse' && setHovered(indexAt(nativeEvent.offsetX))
        }
        onHoverOut={() => setHovered(null)}
        onPressIn={({ nativeEvent }) => (pressedAt.current = nativeEvent.locationX)}
        onPress={choose}
        style={StyleSheet.absoluteFill}
      />
      {touched && (
        <View
          role="status"
          aria-label="Bar"
          style={[
            styles.callout,
            !chosen && styles.passing,
            { left: clamp(chosen?.calloutAt ?? calloutLeft(touched), 0, width - CALLOUT_WIDTH) },
          ]}
        >
          <Txt kind="small">{touched.title}</Txt>
          <Txt kind="heading">{formatValue(touched.value)}</Txt>
          <Txt kind="small">Previously {formatValue(touched.previous)}</Txt>
          {chosen && (
            <Row gap="sm" style={styles.steps}>
              <IconButton
                label="Earlier"
                icon={ChevronLeft}
                look="outline"
                disabled={chosen.index === 0}
                onPress={() => setChosen({ ...chosen, index: chosen.index - 1 })}
              />
              <Button label="See orders" look="soft" small grow onPress={touched.open} />
              <IconButton
                label="Later"
                icon={ChevronRight}
                look="outline"
                disabled={chosen.index === bars.length - 1}
                onPress={() => setChosen({ ...chosen, index: chosen.index + 1 })}
              />
            </Row>
          )}
        </View>
      )}
    </>
  );
}

export function ColumnChart(props: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && <Plot {...props} width={width} />}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  chart: { height: HEIGHT },
  passing: { pointerEvents: 'none' },
  steps: { marginTop: space.sm },
  callout: {
    ...FLOATING,
    position: 'absolute',
    top: TOP,
    width: CALLOUT_WIDTH,
    padding: space.ms,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
}));
