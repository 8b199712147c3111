import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import {
  formatRange,
  PRESET_NAMES,
  presetRange,
  rangeProblem,
  type DayRange,
  type Preset,
} from '../../../../domain/reports/range';
import type { Day } from '../../../../domain/time/calendar';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Button,
  Chips,
  DayField,
  Dialog,
  optionsOf,
  Row,
  Rule,
  Tap,
  Txt,
} from '../../../common/ui';
import { useMembership, useToday } from '../../../stores/membership';
import { CONTROL_HEIGHT, corner, makeStyles, space, useTheme } from '../../../theme';
import { USUAL_PRESET, type RangeChoice } from '../services/reportParams';

interface Props {
  range: DayRange;
  preset?: Preset;
  onClose: () => void;
}

/** Keeps its choice in the screen's parameters. */
export function RangeDialog({ range, preset = USUAL_PRESET, onClose }: Props): ReactElement {
  const { setParams } = useScreens();
  const { timeZone } = useMembership().organisation;
  const today = useToday();
  const [from, setFrom] = useState<Day | null>(range.from);
  const [to, setTo] = useState<Day | null>(range.to);
  const problem = from && to ? rangeProblem({ from, to }) : null;

  const choose = (choice: RangeChoice): void => {
    setParams({ preset: undefined, from: undefined, to: undefined, ...choice });
    onClose();
  };
  return (
    <Dialog
      title="Dates"
      onClose={onClose}
      footer={
        <Button
          label="Show these dates"
          disabled={!from || !to || problem !== null}
          onPress={() => from && to && choose({ from, to })}
        />
      }
    >
      <Chips<Preset | undefined>
        label="Period"
        options={optionsOf(PRESET_NAMES)}
        value={isEqual(presetRange(preset, today), { from, to }) ? preset : undefined}
        onChange={chosen => choose({ preset: chosen })}
      />
      <Rule />
      <Row wrap align="flex-start">
        <DayField
          label="From"
          grow
          value={from}
          onChange={setFrom}
          error={from ? undefined : 'Enter a date'}
        />
        <DayField
          label="To"
          grow
          value={to}
          onChange={setTo}
          error={to ? (problem ?? undefined) : 'Enter a date'}
        />
      </Row>
      <Txt kind="small">Days run from midnight in {timeZone.replaceAll('_', ' ')}.</Txt>
    </Dialog>
  );
}

export function RangeButton(props: { range: DayRange; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const shown = formatRange(props.range);
  return (
    <Tap aria-label={`Dates, ${shown}`} onPress={props.onPress} style={styles.button}>
      <Calendar size={20} color={theme.text} />
      <Txt numberOfLines={1} style={styles.dates}>
        {shown}
      </Txt>
      <ChevronDown size={18} color={theme.text} />
    </Tap>
  );
}

const useStyles = makeStyles(theme => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
    backgroundColor: theme.card,
  },
  dates: { flexGrow: 1, flexShrink: 1 },
}));
