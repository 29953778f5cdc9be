export { VacationScreen as default } from '@/features/vacation';
