export { PickerSheet } from './picker-sheet';
