export { EditTaskScreen as default } from '@/features/task-editor';
