import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

const MODES = [
  { label: 'Analytics offline', flag: 'isOffline' },
  { label: 'Analytics over HTTP', flag: 'usesHttp' },
] as const;

export function AnalyticsSection({ services: { analytics } }: SectionProps): ReactElement {
  const state = useStore(analytics.state);
  const lines = state.requests.map(({ counts }) => JSON.stringify(counts));
  return (
    <PanelSection title="Analytics" lines={lines.length > 0 ? lines : ['Nothing sent']}>
      {MODES.map(({ label, flag }) => (
        <Chip
          key={flag}
          role="checkbox"
          label={label}
          isSelected={state[flag]}
          onPress={() => analytics.state.setState({ [flag]: !state[flag] })}
        />
      ))}
    </PanelSection>
  );
}
