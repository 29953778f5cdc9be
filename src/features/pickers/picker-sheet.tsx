import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '@/core/services/date-time-picker/date-time-picker';
import { useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { useTheme } from '@/ui/theme';

interface PickerSheetProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  initialValue: DateTimePickerProps['value'];
  /** Called with the chosen `LocalDate` or `LocalTime`, just before `onClose`. */
  onPick: DateTimePickerProps['onChange'];
  onClose: () => void;
}

function PickerForm({
  title,
  initialValue,
  onPick,
  onClose,
  ...pickerProps
}: PickerSheetProps): ReactElement {
  const { DateTimePicker } = useAppStore().services;
  const { colors } = useTheme();
  const [value, setValue] = useState(initialValue);

  function confirmValue(): void {
    onPick(value);
    onClose();
  }

  return (
    <>
      <DateTimePicker
        {...pickerProps}
        value={value}
        onChange={setValue}
        accentColor={colors.primary}
        accessibilityLabel={title}
      />
      <Button label="Done" onPress={confirmValue} />
    </>
  );
}

/** The system date or time picker in a sheet. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose} isContentDraggable={false}>
      <PickerForm {...props} />
    </Sheet>
  );
}
