import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { DAY_FORMAT, type Day } from '../../../domain/time/calendar';
import { formatDay } from '../../../domain/time/format';
import type { DayInputProps } from '../dayInput';

/** The picker works in the device's time zone, so days go in and come out as local dates. */
const localDay = (day: Day): moment.Moment => moment(day, DAY_FORMAT);

export function NativeDayInput(props: DayInputProps): ReactElement {
  const { label, value, onChange, earliest, latest, textStyle } = props;
  const [open, setOpen] = useState(false);
  const text = value ? formatDay(value) : 'Choose a date';
  const start = value ?? earliest ?? latest;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text style={textStyle}>{text}</Text>
      </Pressable>
      <DateTimePickerModal
        mode="date"
        isVisible={open}
        date={(start ? localDay(start) : moment().startOf('day')).hour(12).toDate()}
        minimumDate={earliest ? localDay(earliest).toDate() : undefined}
        maximumDate={latest ? localDay(latest).endOf('day').toDate() : undefined}
        onCancel={() => setOpen(false)}
        onConfirm={date => {
          // First, or Android opens the picker a second time.
          setOpen(false);
          onChange(moment(date).format(DAY_FORMAT));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
