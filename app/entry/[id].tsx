export { EditEntryScreen as default } from '@/features/journal';
