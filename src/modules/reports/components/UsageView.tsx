import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usageSheet } from '../../../../domain/reports/exports';
import { DIMENSIONS } from '../../../../domain/reports/totals';
import {
  changeIn,
  MEASURE_NAMES,
  measureOf,
  MEASURES,
  type Measure,
  type Usage,
} from '../../../../domain/reports/usage';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import { Loaded, Row, Scroller } from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { space } from '../../../theme';
import { useUsage } from '../hooks/useReports';
import { changeWords, formatMeasure } from '../services/figureWords';
import type { ViewProps } from '../services/reportParams';
import { ExportOnceLoaded } from './ExportOnceLoaded';
import { FigureCard, FigureCards } from './FigureCards';
import { NothingOrdered } from './NothingOrdered';
import { UsageLeaders } from './UsageLeaders';
import { UsageOverTime } from './UsageOverTime';

function comparison(usage: Usage, measure: Measure, currency: string): string {
  if (changeIn(usage, measure) === null) return 'None previously';
  const before = formatMeasure(measureOf(usage.previous, measure), measure, currency);
  return `${changeWords(usage, measure)} from ${before}`;
}

export function UsageView({ range, measure, preset, from, to }: ViewProps): ReactElement {
  const { currency } = useMembership().organisation;
  const { open, setParams } = useScreens();
  const { wide, narrow } = useLayout();
  return (
    <Loaded from={useUsage(range)} skeleton={{ rows: 3, height: 190 }}>
      {usage =>
        usage.current.orders + usage.previous.orders === 0 ? (
          <NothingOrdered />
        ) : (
          <Scroller contentContainerStyle={styles.content}>
            <FigureCards choosing="Measure">
              {MEASURES.map(each => (
                <FigureCard
                  key={each}
                  label={MEASURE_NAMES[each]}
                  value={formatMeasure(measureOf(usage.current, each), each, currency)}
                  caption={comparison(usage, each, currency)}
                  choice={{ chosen: each === measure, onPress: () => setParams({ measure: each }) }}
                />
              ))}
            </FigureCards>
            <UsageOverTime usage={usage} measure={measure} />
            <Row wrap gap="md" align="stretch">
              {DIMENSIONS.map(by => (
                <UsageLeaders
                  key={by}
                  usage={usage}
                  by={by}
                  measure={measure}
                  count={wide || narrow ? 4 : 9}
                  onSeeAll={() => open('UsageTable', { by, measure, preset, from, to })}
                />
              ))}
            </Row>
          </Scroller>
        )
      }
    </Loaded>
  );
}

export function UsageExport({ range }: ViewProps): ReactElement {
  const { organisation } = useMembership();
  return (
    <ExportOnceLoaded
      data={useUsage(range).data}
      table={usage => usageSheet(usage, organisation)}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
