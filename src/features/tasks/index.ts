export { EFFORT_ICONS, EFFORT_LABELS, PRIORITY_LABELS } from './task-labels';
