export { NewTaskScreen as default } from '@/features/task-editor';
