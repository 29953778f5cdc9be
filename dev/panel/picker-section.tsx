import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

export function PickerSection({ services: { DateTimePicker } }: SectionProps): ReactElement {
  const { isThrowing } = useStore(DateTimePicker.state);
  return (
    <PanelSection
      title="Date and time picker"
      lines={['While this is on, opening a picker shows the error screen.']}
    >
      <Chip
        role="checkbox"
        label="Throw while rendering"
        isSelected={isThrowing}
        onPress={() => DateTimePicker.state.setState({ isThrowing: !isThrowing })}
      />
    </PanelSection>
  );
}
