export { AwayCard } from './away-card';
export { VacationScreen } from './vacation-screen';
export { WelcomeBackSheet } from './welcome-back-sheet';
