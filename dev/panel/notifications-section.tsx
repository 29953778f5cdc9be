import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { compareTriggers, type NotificationItem } from '@/core/domain/notifications/notification';
import type {
  NotificationAction,
  NotificationPermission,
} from '@/core/services/notifications/notification-service';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

const PERMISSIONS: NotificationPermission[] = ['undetermined', 'granted', 'denied'];
const RESPONSES: { label: string; kind: NotificationItem['kind']; action: NotificationAction }[] = [
  { label: 'Tap rundown', kind: 'rundown', action: 'open' },
  { label: 'Tap letter', kind: 'letter', action: 'open' },
  { label: 'Tap reminder', kind: 'reminder', action: 'open' },
  { label: 'Reminder: Done', kind: 'reminder', action: 'complete' },
  { label: 'Reminder: In an hour', kind: 'reminder', action: 'snooze' },
];
const LISTED_DELIVERY_COUNT = 3;

function formatItem({ date, time, kind, title, body }: NotificationItem): string {
  return `${date} ${time} ${kind}: ${title}\n${body}`;
}

export function NotificationsSection({ services }: SectionProps): ReactElement {
  const { notifications, lifecycle } = services;
  const { permission, promptResult, isFailing, scheduled, delivered } = useStore(
    notifications.state,
  );
  const pendingItems = [...scheduled].sort(compareTriggers);

  function changeInBackground(changes: {
    permission?: NotificationPermission;
    isFailing?: boolean;
  }): void {
    lifecycle.runInBackground(() => notifications.state.setState(changes));
  }

  return (
    <>
      <PanelSection title="Notifications">
        {PERMISSIONS.map((value) => (
          <Chip
            key={value}
            label={`Notifications ${value}`}
            isSelected={value === permission}
            onPress={() => changeInBackground({ permission: value })}
          />
        ))}
        <Chip
          role="checkbox"
          label="Refuse the prompt"
          isSelected={promptResult === 'denied'}
          onPress={() =>
            notifications.state.setState({
              promptResult: promptResult === 'denied' ? 'granted' : 'denied',
            })
          }
        />
        <Chip
          role="checkbox"
          label="Failing scheduler"
          isSelected={isFailing}
          onPress={() => changeInBackground({ isFailing: !isFailing })}
        />
        {RESPONSES.map(({ label, kind, action }) => {
          // The latest delivered notification of this kind, or else the next one.
          const item = [...delivered]
            .reverse()
            .concat(pendingItems)
            .find((candidate) => candidate.kind === kind);
          return (
            item && (
              <Chip
                key={label}
                label={label}
                onPress={() => notifications.emit({ action, item })}
              />
            )
          );
        })}
      </PanelSection>
      <PanelSection
        title="Delivered notifications"
        lines={delivered.slice(-LISTED_DELIVERY_COUNT).map(formatItem)}
      />
      <PanelSection
        title="Scheduled notifications"
        lines={[`${scheduled.length} scheduled`, ...pendingItems.map(formatItem)]}
      />
    </>
  );
}
