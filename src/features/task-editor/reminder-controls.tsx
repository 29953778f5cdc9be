import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { formatRelativeDate, formatTime } from '@/core/domain/format';
import { getNextReminderDate, hasReminder, type Schedule } from '@/core/domain/task-schedule';
import type { AppState } from '@/core/store/app-store';
import { requestNotificationPermission } from '@/core/store/notification-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { SwitchRow } from '@/ui/components/switch-row';
import type { ScheduleProps } from './schedule-props';

function describeReminder(schedule: Schedule, state: AppState): string {
  const { data, moment, locale, notificationPermission } = state;
  if (!schedule.dueDate) return 'Choose a date first';
  if (!schedule.reminderOn) return 'A nudge when it’s due';
  if (notificationPermission === 'denied') return 'Needs notifications to ring';
  if (data.vacation.active) return 'Quiet while you’re away';
  const time = schedule.dueTime ?? data.settings.rundownTime;
  const date = getNextReminderDate(schedule, time, moment);
  if (!date) return `${formatTime(time, locale)} has passed. Choose a later date or time.`;
  return `${formatRelativeDate(date, moment.today, locale)} at ${formatTime(time, locale)}`;
}

export function ReminderControls({ schedule, onChange }: ScheduleProps): ReactElement {
  const store = useAppStore();
  const permission = useAppState((state) => state.notificationPermission);
  const description = useAppState((state) => describeReminder(schedule, state));

  function setReminder(reminderOn: boolean): void {
    onChange({ ...schedule, reminderOn });
    if (!reminderOn || permission !== 'undetermined') return;
    // After a failed request the permission notice stays, and its button tries again.
    requestNotificationPermission(store).catch(() => undefined);
  }

  return (
    <SwitchRow
      icon={Bell}
      title="Reminder"
      subtitle={description}
      isOn={hasReminder(schedule)}
      isDisabled={!schedule.dueDate}
      onChange={setReminder}
    />
  );
}
