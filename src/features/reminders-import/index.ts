export { RemindersImportRow } from './reminders-import-row';
export { RemindersImportScreen } from './reminders-import-screen';
