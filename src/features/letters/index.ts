export { LettersButton } from './letters-button';
export { LettersRow } from './letters-row';
