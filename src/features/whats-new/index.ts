export { WhatsNewCard } from './whats-new-card';
