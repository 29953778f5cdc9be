export { LetterScreen } from './letter-screen';
export { LettersButton } from './letters-button';
export { LettersRow } from './letters-row';
export { LettersScreen } from './letters-screen';
