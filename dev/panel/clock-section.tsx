import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS } from '@/core/domain/local-date';
import { readMoment } from '@/core/store/app-store';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

const STEPS_MS = {
  '+1 hour': HOUR_MS,
  '+6 hours': 6 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
  '-1 day': -DAY_MS,
};
const TIME_ZONES = ['America/Los_Angeles', 'America/New_York', 'Europe/Berlin', 'Asia/Tokyo'];

export function ClockSection({ services: { clock, lifecycle } }: SectionProps): ReactElement {
  const { offsetMs, timeZone } = useStore(clock.state);
  const { today, time } = readMoment(clock);

  function changeClock(changes: { offsetMs?: number; timeZone?: string }): void {
    lifecycle.runInBackground(() => clock.state.setState(changes));
  }

  return (
    <PanelSection title="Clock" lines={[`${today} ${time} ${timeZone}`]}>
      {Object.entries(STEPS_MS).map(([label, stepMs]) => (
        <Chip
          key={label}
          label={label}
          onPress={() => changeClock({ offsetMs: offsetMs + stepMs })}
        />
      ))}
      <Chip label="Reset clock" onPress={() => changeClock({ offsetMs: 0 })} />
      <Chip label="Leave and return" onPress={() => changeClock({})} />
      {TIME_ZONES.map((zone) => (
        <Chip
          key={zone}
          label={zone}
          isSelected={zone === timeZone}
          onPress={() => changeClock({ timeZone: zone })}
        />
      ))}
    </PanelSection>
  );
}
