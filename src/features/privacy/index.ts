export { PrivacyGroup } from './privacy-group';
export { PrivacyScreen } from './privacy-screen';
