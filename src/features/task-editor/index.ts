export { EditTaskScreen } from './edit-task-screen';
export { NewTaskScreen } from './new-task-screen';
