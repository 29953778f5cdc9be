import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '@/ui/components/chip';
import { parseMailtoUrl } from '../mail.fake';
import { PanelSection, type SectionProps } from './panel-section';

const FAILURES = [
  { label: 'No mail account', capability: 'hasAccount' },
  { label: 'Mail fails to open', capability: 'canOpenUrl' },
  { label: 'Failing clipboard', capability: 'canCopy' },
] as const;

function describeMail(url: string): string {
  const { to, subject, body } = parseMailtoUrl(url);
  return `To: ${to}\nSubject: ${subject}\n${body}`;
}

export function MailSection({ services: { mail } }: SectionProps): ReactElement {
  const state = useStore(mail.state);
  return (
    <PanelSection
      title="Mail"
      lines={[
        ...state.openedUrls.map(describeMail),
        `Clipboard: ${state.clipboardText || '(empty)'}`,
      ]}
    >
      {FAILURES.map(({ label, capability }) => (
        <Chip
          key={capability}
          role="checkbox"
          label={label}
          isSelected={!state[capability]}
          onPress={() => mail.state.setState({ [capability]: !state[capability] })}
        />
      ))}
    </PanelSection>
  );
}
