import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { GRACE_PERIOD_DAYS } from '@/core/domain/access';
import { DAY_MS } from '@/core/domain/local-date';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

const FLAGS = [
  { label: 'Slow store', key: 'isSlow' },
  { label: 'Unreachable store', key: 'isUnreachable' },
  { label: 'Eligible for trial', key: 'isTrialEligible' },
  { label: 'Hidden until restored', key: 'isRestoreRequired' },
] as const;
const OUTCOMES = ['purchased', 'cancelled', 'declined', 'pending'] as const;
const SUBSCRIPTIONS = [
  { label: 'Trial for 3 days', status: 'trial', dayCount: 3 },
  { label: 'Active for 1 day', status: 'active', dayCount: 1 },
  { label: 'Active for 1 year', status: 'active', dayCount: 365 },
] as const;

export function MembershipSection({ services }: SectionProps): ReactElement {
  const { membership, links, clock, lifecycle, buildConfig } = services;
  const state = useStore(membership.state);
  const { openedUrls } = useStore(links.state);
  const { entitlement } = state;

  function startSubscription({ status, dayCount }: (typeof SUBSCRIPTIONS)[number]): void {
    const expiresAt = clock.getNow() + dayCount * DAY_MS;
    membership.state.setState({
      entitlement: { status, productId: buildConfig.yearlyProductId, expiresAt, willRenew: true },
    });
  }

  /** The app trusts its cached expiry, so a lapse requires the clock to pass it. */
  function moveClockPastGracePeriod(): void {
    const accessEnd = (entitlement.expiresAt ?? 0) + GRACE_PERIOD_DAYS * DAY_MS;
    const stepMs = Math.max(accessEnd - clock.getNow(), 0);
    lifecycle.runInBackground(() =>
      clock.state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + stepMs })),
    );
  }

  const lines = [
    `Store: ${JSON.stringify(entitlement)}`,
    `Subscription sheet opened: ${state.manageCount}`,
    ...openedUrls.map((url) => `Opened ${url}`),
  ];
  return (
    <PanelSection title="Membership" lines={lines}>
      {FLAGS.map(({ label, key }) => (
        <Chip
          key={key}
          role="checkbox"
          label={label}
          isSelected={state[key]}
          onPress={() => membership.state.setState({ [key]: !state[key] })}
        />
      ))}
      {OUTCOMES.map((purchaseOutcome) => (
        <Chip
          key={purchaseOutcome}
          label={`Outcome ${purchaseOutcome}`}
          isSelected={purchaseOutcome === state.purchaseOutcome}
          onPress={() => membership.state.setState({ purchaseOutcome })}
        />
      ))}
      {SUBSCRIPTIONS.map((item) => (
        <Chip key={item.label} label={item.label} onPress={() => startSubscription(item)} />
      ))}
      <Chip label="Approve pending purchase" onPress={membership.approvePendingPurchase} />
      <Chip label="Move clock to lapse" onPress={moveClockPastGracePeriod} />
      <Chip label="Refund" onPress={membership.revoke} />
      <Chip
        label="Empty store answer"
        onPress={() => membership.state.setState({ entitlement: { status: 'none' } })}
      />
    </PanelSection>
  );
}
