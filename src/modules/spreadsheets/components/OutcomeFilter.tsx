import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ROW_OUTCOMES,
  type OutcomeCounts,
  type RowOutcome,
} from '../../../../domain/spreadsheets/imports';
import { formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { Row, TapCard, Txt } from '../../../common/ui';
import { moodColours, space, useTheme } from '../../../theme';
import { OUTCOME_LOOKS } from './outcomeWords';

interface Props {
  counts: OutcomeCounts;
  /** Null shows every row. */
  value: RowOutcome | null;
  onChange: (outcome: RowOutcome | null) => void;
}

/** The count of each outcome. Pressing one shows only its rows. */
export function OutcomeFilter({ counts, value, onChange }: Props): ReactElement {
  const theme = useTheme();
  const { narrow } = useLayout();
  return (
    <Row role="group" aria-label="Show only" wrap gap="sm" align="stretch">
      {ROW_OUTCOMES.map(outcome => {
        const { label, mood } = OUTCOME_LOOKS[outcome];
        const count = formatCount(counts[outcome]);
        const color = moodColours(theme, counts[outcome] ? mood : 'neutral').ink;
        return (
          <TapCard
            key={outcome}
            role="checkbox"
            aria-label={`${label}: ${count}`}
            aria-checked={outcome === value}
            chosen={outcome === value}
            onPress={() => onChange(outcome === value ? null : outcome)}
            style={[styles.tile, narrow && styles.half]}
          >
            <Txt kind="title" style={{ color }}>
              {count}
            </Txt>
            <Txt kind="small">{label}</Txt>
          </TapCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '20%', paddingVertical: space.ms },
  half: { flexBasis: '40%' },
});
