import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { updateSettings } from '@/core/store/settings-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { SwitchRow } from '@/ui/components/switch-row';

export function AnalyticsRow(): ReactElement {
  const store = useAppStore();
  const isOn = useAppState((state) => state.data.settings.analyticsOn);
  return (
    <SwitchRow
      icon={ChartPie}
      title="Anonymous analytics"
      subtitle={isOn ? 'Feature counts only' : 'Nothing is sent'}
      isOn={isOn}
      onChange={(analyticsOn) => updateSettings(store, { analyticsOn })}
    />
  );
}
