import { scaleBand, scaleLinear } from 'd3-scale';
import clamp from 'lodash/clamp';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Txt } from '../../../common/ui';
import { corner, FLOATING, makeStyles, space, typeScale, useTheme } from '../../../theme';
import { BarSteps } from './BarSteps';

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

function Plot({
  bars,
  wholeUnit,
  formatTick,
  formatValue,
  width,
}: Props & { width: number }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [chosenTitle, setChosenTitle] = useState<string>();
  const [hovered, setHovered] = useState<number | null>(null);
  const pressedAt = useRef<number>(undefined);
  const chosen = bars.find(bar => bar.title === chosenTitle);
  const touched = chosen ?? bars[hovered ?? -1];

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
  /** On whichever side has more room. */
  const beside = (bar: ChartBar): ViewStyle => {
    const [middle, clear] = [middleOf(bar), barWidth / 2 + space.sm];
    return middle > width / 2
      ? { right: width - middle + clear, maxWidth: middle - clear }
      : { left: middle + clear, maxWidth: width - middle - clear };
  };
  const indexAt = (across: number): number =>
    clamp(Math.floor((across - left) / x.step()), 0, bars.length - 1);
  /** A key press has no position, so it starts from the latest bar. */
  const choose = (): void => {
    const bar = bars[indexAt(pressedAt.current ?? width)];
    setChosenTitle(bar === chosen ? undefined : bar?.title);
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
        style={styles.target}
      />
      {touched && (
        <View role="status" aria-label="Bar" style={[styles.callout, beside(touched)]}>
          <Txt kind="small">{touched.title}</Txt>
          <Txt kind="heading">{formatValue(touched.value)}</Txt>
          <Txt kind="small">Previously {formatValue(touched.previous)}</Txt>
        </View>
      )}
      {chosen && (
        <BarSteps
          index={bars.indexOf(chosen)}
          count={bars.length}
          onChoose={index => setChosenTitle(bars[index]?.title)}
          onOpen={chosen.open}
        />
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
  chart: { minHeight: HEIGHT, gap: space.sm },
  target: { position: 'absolute', top: 0, width: '100%', height: HEIGHT },
  callout: {
    ...FLOATING,
    pointerEvents: 'none',
    position: 'absolute',
    top: TOP,
    padding: space.ms,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
}));
