import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRange, holds } from '../../../../domain/reports/range';
import {
  GRAIN_NAMES,
  MEASURE_NAMES,
  measureOf,
  type Measure,
  type Usage,
} from '../../../../domain/reports/usage';
import { formatShortDay } from '../../../../domain/time/format';
import { useScreens } from '../../../common/hooks/useScreens';
import { Panel, Row, Txt } from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { space, useTheme } from '../../../theme';
import { formatMeasure, formatShortMonth, formatTick, wholeUnitOf } from '../services/figureWords';
import { ColumnChart, type ChartBar } from './ColumnChart';
import { ScreenReaderTable } from './ScreenReaderTable';

const RUNNING_NAMES = { day: 'Today', isoWeek: 'This week', month: 'This month' };

function Key({ colour, label }: { colour: string; label: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <View style={[styles.swatch, { backgroundColor: colour }]} />
      <Txt kind="small" style={styles.shrinking}>
        {label}
      </Txt>
    </Row>
  );
}

export function UsageOverTime({
  usage,
  measure,
}: {
  usage: Usage;
  measure: Measure;
}): ReactElement {
  const { currency } = useMembership().organisation;
  const { open } = useScreens();
  const theme = useTheme();
  const today = useToday();
  const { grain } = usage;
  const title = `${MEASURE_NAMES[measure]} by ${GRAIN_NAMES[grain]}`;
  const format = (value: number): string => formatMeasure(value, measure, currency);
  const bars = usage.overTime.map(({ range, current, previous }): ChartBar => ({
    tick: grain === 'month' ? formatShortMonth(range.from) : formatShortDay(range.from, range.from),
    title: formatRange(range),
    value: measureOf(current, measure),
    previous: measureOf(previous, measure),
    running: holds(range, today),
    open: () => open('OrdersBehind', range),
  }));

  return (
    <Panel>
      <Row wrap style={styles.header}>
        <Txt kind="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Txt>
        {bars.some(bar => bar.running) && (
          <Key colour={theme.accent} label={RUNNING_NAMES[grain]} />
        )}
        <Key colour={theme.border} label={`Previous: ${formatRange(usage.previousRange)}`} />
      </Row>
      <ColumnChart
        bars={bars}
        wholeUnit={wholeUnitOf(measure, currency)}
        formatTick={value => formatTick(value, measure, currency)}
        formatValue={format}
      />
      <ScreenReaderTable
        label={title}
        headings={['Dates', MEASURE_NAMES[measure], 'Previous period']}
        rows={bars.map(bar => [bar.title, format(bar.value), format(bar.previous)])}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: space.md, rowGap: space.xs },
  title: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3, marginRight: 2 },
});
