export { DeleteDataScreen as default } from '@/features/backup';
