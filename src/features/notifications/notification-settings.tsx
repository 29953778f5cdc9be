import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { hasAccess } from '@/core/domain/access';
import { formatTime } from '@/core/domain/format';
import type { Settings } from '@/core/domain/settings';
import type { AppState } from '@/core/store/app-store';
import { updateSettings } from '@/core/store/settings-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { PickerSheet } from '@/features/pickers';
import { ListRow, type ListRowProps } from '@/ui/components/list-row';
import { Notice } from '@/ui/components/notice';
import { RowGroup } from '@/ui/components/row-group';
import { SwitchRow } from '@/ui/components/switch-row';
import { NotificationPermissionNotice } from './notification-permission-notice';

interface Toggle extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  settingName: Extract<keyof Settings, `notify${string}`>;
}

const RUNDOWN_TOGGLE: Toggle = {
  settingName: 'notifyRundown',
  title: 'Morning rundown',
  subtitle: 'Your top three for the day',
  icon: Sunrise,
};

/** The toggles that follow the rundown and its time. */
const TOGGLES: Toggle[] = [
  {
    settingName: 'notifyPromises',
    title: 'Kept promises',
    subtitle: 'When you finish early',
    icon: HeartHandshake,
  },
  {
    settingName: 'notifyGreetings',
    title: 'Greetings',
    subtitle: 'A hello, twice a week at most',
    icon: Hand,
  },
  {
    settingName: 'notifyLetter',
    title: 'Weekly letter',
    subtitle: 'When it arrives on Sunday',
    icon: Mail,
  },
];

function selectFooter({ data, moment }: AppState): string {
  if (!hasAccess(data, moment.now)) return `Paused while ${data.pet.name} is asleep.`;
  if (data.vacation.active) return 'Paused while you’re away. Your choices are kept.';
  return 'Reminders with no time use the rundown time.';
}

/** The notification group of the You tab, with the notices that apply to it. */
export function NotificationSettings(): ReactElement {
  const store = useAppStore();
  const settings = useAppState((state) => state.data.settings);
  const locale = useAppState((state) => state.locale);
  const isDenied = useAppState((state) => state.notificationPermission === 'denied');
  const isSchedulingFailing = useAppState((state) => state.isSchedulingFailing);
  const footer = useAppState(selectFooter);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function renderToggle({ settingName, ...rowProps }: Toggle): ReactElement {
    return (
      <SwitchRow
        key={settingName}
        {...rowProps}
        isOn={settings[settingName] && !isDenied}
        isDisabled={isDenied}
        onChange={(isOn) => updateSettings(store, { [settingName]: isOn })}
      />
    );
  }

  return (
    <>
      <NotificationPermissionNotice />
      {isSchedulingFailing ? (
        <Notice
          tone="destructive"
          icon={CircleAlert}
          title="Notifications couldn’t be updated"
          message="Your tasks and choices are kept. The app tries again every minute while it’s open."
        />
      ) : null}
      <RowGroup title="Notifications" footer={footer}>
        {renderToggle(RUNDOWN_TOGGLE)}
        <ListRow
          title="Rundown time"
          icon={AlarmClock}
          value={formatTime(settings.rundownTime, locale)}
          isDisabled={isDenied}
          onPress={() => setIsPickerOpen(true)}
        />
        {TOGGLES.map(renderToggle)}
      </RowGroup>
      {isPickerOpen ? (
        <PickerSheet
          title="Rundown time"
          mode="time"
          initialValue={settings.rundownTime}
          onPick={(rundownTime) => updateSettings(store, { rundownTime })}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
