import { useState, type ReactElement } from 'react';
import { localDateSchema, localTimeSchema } from '@/core/domain/local-date';
import type { DateTimePickerProps } from '@/core/services/date-time-picker/date-time-picker';
import { TextField } from '@/ui/components/text-field';
import { typography } from '@/ui/theme';

/** A text field for `YYYY-MM-DD` or `HH:mm`. The system picker has no browser implementation. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, onChange, minimumDate, maximumDate, accessibilityLabel } = props;
  const [draft, setDraft] = useState<string>();

  function changeText(text: string): void {
    const schema = mode === 'date' ? localDateSchema : localTimeSchema;
    const isInRange = text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
    const isValid = schema.safeParse(text).success && isInRange;
    setDraft(isValid ? undefined : text);
    if (isValid) onChange(text);
  }

  return (
    <TextField
      label={accessibilityLabel}
      isLabelHidden
      testID="date-time-picker"
      value={draft ?? value}
      onChangeText={changeText}
      placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
      style={[typography.title, { textAlign: 'center', minHeight: 88 }]}
    />
  );
}
