export { ExportScreen as default } from '@/features/backup';
