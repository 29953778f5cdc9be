export { AwayCard } from './away-card';
export { VacationScreen } from './vacation-screen';
export { describeVacation } from './vacation-text';
export { WelcomeBackSheet } from './welcome-back-sheet';
