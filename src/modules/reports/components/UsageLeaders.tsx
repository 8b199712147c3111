import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Dimension } from '../../../../domain/reports/totals';
import { measureOf, rankedBy, type Measure, type Usage } from '../../../../domain/reports/usage';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Panel, Row, Tap, Txt } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { corner, makeStyles, SMALLEST_TARGET, space } from '../../../theme';
import { formatMeasure } from '../services/figureWords';

interface Props {
  usage: Usage;
  by: Dimension;
  measure: Measure;
  count: number;
  onSeeAll: () => void;
}

/** The items, departments or locations that lead on one measure. */
export function UsageLeaders({ usage, by, measure, count, onSeeAll }: Props): ReactElement {
  const styles = useStyles();
  const { currency } = useMembership().organisation;
  const { open } = useScreens();
  const flexBasis = 230 * useLayout().textScale;
  const ordered = usage.by[by].filter(row => row.current.orders > 0);
  const leaders = rankedBy(ordered, measure)
    .slice(0, count)
    .map(({ id, name, current }) => ({ id, name, value: measureOf(current, measure) }));
  const most = Math.max(1, leaders[0]?.value ?? 0);

  return (
    <Panel role="region" aria-label={`By ${by}`} gap="none" style={[styles.panel, { flexBasis }]}>
      <Row>
        <Txt kind="heading" role="heading" aria-level={2} grow>
          By {by}
        </Txt>
        <Tap aria-label={`See all by ${by}`} onPress={onSeeAll} style={styles.target}>
          <Txt kind="label" ink="brandText">
            See all
          </Txt>
        </Tap>
      </Row>
      {leaders.length === 0 && <Txt kind="small">Nothing in these dates</Txt>}
      {leaders.map(({ id, name, value }) => (
        <Tap
          key={id}
          onPress={() => open('OrdersBehind', { ...usage.range, by, id, name })}
          style={styles.target}
        >
          <Row gap="sm">
            <Txt kind="control" numberOfLines={1} grow style={styles.name}>
              {name}
            </Txt>
            <Txt kind="control" style={styles.value}>
              {formatMeasure(value, measure, currency)}
            </Txt>
          </Row>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(value / most) * 100}%` }]} />
          </View>
        </Tap>
      ))}
    </Panel>
  );
}

const useStyles = makeStyles(theme => ({
  panel: { flexGrow: 1, flexShrink: 1, paddingTop: 6, paddingBottom: space.ms },
  target: {
    minHeight: SMALLEST_TARGET,
    minWidth: SMALLEST_TARGET,
    justifyContent: 'center',
    gap: space.xs,
  },
  name: { fontWeight: '400' },
  value: { fontWeight: '600' },
  track: { height: 6, borderRadius: corner.pill, backgroundColor: theme.well },
  fill: { height: 6, borderRadius: corner.pill, backgroundColor: theme.brandText },
}));
