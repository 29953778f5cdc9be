import { useState, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { localDateSchema, localTimeSchema } from '@/core/domain/local-date';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '@/core/services/date-time-picker/date-time-picker';
import { TextField } from '@/ui/components/text-field';
import { typography } from '@/ui/theme';

/** A text field for `YYYY-MM-DD` or `HH:mm`. The system picker has no browser implementation. */
function PickerField(props: DateTimePickerProps): ReactElement {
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

export type FakeDateTimePicker = DateTimePicker & {
  /** `isThrowing` makes the picker throw while rendering, to reach the error screen. */
  state: StoreApi<{ isThrowing: boolean }>;
};

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const state = createStore(() => ({ isThrowing: false }));
  function Picker(props: DateTimePickerProps): ReactElement {
    if (state.getState().isThrowing)
      throw new Error('DateTimePicker threw because isThrowing is set');
    return <PickerField {...props} />;
  }
  return Object.assign(Picker, { state });
}
