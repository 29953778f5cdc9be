import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { RemindersPermission } from '@/core/services/reminders/reminders-service';
import { Chip } from '@/ui/components/chip';
import { REMINDER_SAMPLES, type ReminderSampleName } from '../scenarios/reminder-samples';
import { PanelSection, type SectionProps } from './panel-section';

const PERMISSIONS: RemindersPermission[] = ['undetermined', 'granted', 'denied'];
const FLAGS = [
  { label: 'Refuse Reminders access', flag: 'isPromptRefused' },
  { label: 'Slow reminders', flag: 'isSlow' },
  { label: 'Failing reminders', flag: 'isFailing' },
] as const;

function isSampleName(name: string): name is ReminderSampleName {
  return name in REMINDER_SAMPLES;
}

export function RemindersSection({ services }: SectionProps): ReactElement {
  const { reminders, lifecycle } = services;
  const state = useStore(reminders.state);

  function changeInBackground(changes: Partial<typeof state>): void {
    lifecycle.runInBackground(() => reminders.state.setState(changes));
  }

  return (
    <PanelSection title="Reminders">
      {PERMISSIONS.map((permission) => (
        <Chip
          key={permission}
          label={`Reminders ${permission}`}
          isSelected={permission === state.permission}
          onPress={() => changeInBackground({ permission })}
        />
      ))}
      {Object.keys(REMINDER_SAMPLES)
        .filter(isSampleName)
        .map((sampleName) => (
          <Chip
            key={sampleName}
            label={sampleName}
            isSelected={sampleName === state.sampleName}
            onPress={() => changeInBackground({ sampleName })}
          />
        ))}
      {FLAGS.map(({ label, flag }) => (
        <Chip
          key={flag}
          role="checkbox"
          label={label}
          isSelected={state[flag]}
          onPress={() => reminders.state.setState({ [flag]: !state[flag] })}
        />
      ))}
    </PanelSection>
  );
}
