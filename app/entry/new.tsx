export { NewEntryScreen as default } from '@/features/journal';
