import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '@/core/domain/local-date';
import { createMoment, toUtcTimestamp } from '@/core/domain/moment';
import type { DateTimePickerProps } from './date-time-picker';

// The picker runs in UTC, so local values pass through it unaffected by the zone or by DST.
const PICKER_TIME_ZONE = 'UTC';
const TIME_MODE_DATE = '2000-01-01';

function toPickerDate(date: LocalDate, time = '12:00'): Date {
  return new Date(toUtcTimestamp(date, time));
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, onChange, minimumDate, maximumDate, accentColor, accessibilityLabel } =
    props;
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      timeZoneName={PICKER_TIME_ZONE}
      value={mode === 'date' ? toPickerDate(value) : toPickerDate(TIME_MODE_DATE, value)}
      minimumDate={minimumDate ? toPickerDate(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? toPickerDate(maximumDate, '23:59') : undefined}
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
      onValueChange={(_event, date) => {
        const { today, time } = createMoment(date.getTime(), PICKER_TIME_ZONE);
        onChange(mode === 'date' ? today : time);
      }}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
