export { AccessGate } from './access-gate';
export { MembershipGroup } from './membership-group';
export { Paywall } from './paywall';
export { PaywallRouter } from './paywall-router';
export { PaywallScreen } from './paywall-screen';
export { SleepingCard } from './sleeping-card';
