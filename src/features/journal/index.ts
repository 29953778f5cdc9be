export { EditEntryScreen } from './editor/edit-entry-screen';
export { NewEntryScreen } from './editor/new-entry-screen';
export { JournalScreen } from './journal-screen';
export { PhotoScreen } from './photo-screen';
