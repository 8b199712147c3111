import {
  ROW_OUTCOMES,
  type OutcomeCounts,
  type RowOutcome,
} from '../../../../domain/spreadsheets/imports';
import { dotted, formatCount } from '../../../../domain/words';
import type { Mood } from '../../../theme';

export const OUTCOME_LOOKS: Record<RowOutcome, { label: string; mood: Mood }> = {
  created: { label: 'New', mood: 'good' },
  changed: { label: 'Changed', mood: 'info' },
  unchanged: { label: 'Unchanged', mood: 'neutral' },
  refused: { label: 'Refused', mood: 'danger' },
};

/** "398 created · 2 refused". */
export function describeCounts(counts: OutcomeCounts): string {
  return dotted(
    ...ROW_OUTCOMES.map(each => counts[each] > 0 && `${formatCount(counts[each])} ${each}`),
  );
}
