export { RemindersImportScreen as default } from '@/features/reminders-import';
