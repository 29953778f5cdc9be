export { PhotoScreen as default } from '@/features/journal';
