export { LettersScreen as default } from '@/features/letters';
