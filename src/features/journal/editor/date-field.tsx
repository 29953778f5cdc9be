import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '@/core/domain/format';
import type { EntryFormValues } from '@/core/domain/journal-form';
import type { LocalDate } from '@/core/domain/local-date';
import { useAppState } from '@/core/store/store-context';
import { PickerSheet } from '@/features/pickers';
import { Chip } from '@/ui/components/chip';
import { FieldError } from '@/ui/components/field-error';

export function DateField({ latestDate }: { latestDate: LocalDate }): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const [isPicking, setIsPicking] = useState(false);
  const {
    field: { value: date, onChange: setDate },
    fieldState,
  } = useController<EntryFormValues, 'date'>({ name: 'date' });
  const dateLabel = formatRelativeDate(date, today, locale);
  return (
    <View style={styles.field}>
      <Chip
        icon={Calendar}
        trailingIcon={ChevronDown}
        label={dateLabel}
        accessibilityLabel={`Date: ${dateLabel}`}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {isPicking ? (
        <PickerSheet
          mode="date"
          title="Entry date"
          initialValue={date}
          maximumDate={latestDate}
          onPick={setDate}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { alignItems: 'flex-start' } });
