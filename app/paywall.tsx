export { PaywallScreen as default } from '@/features/membership';
