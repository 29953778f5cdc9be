import type { Task } from '../task';
import { truncateText } from '../text';

const MAX_LISTED_TITLE_LENGTH = 60;

/** The title as one short line, so that it cannot displace the rest of a notification's body. */
export function formatListedTitle(task: Task): string {
  const title = task.title.replace(/\s+/g, ' ');
  const truncatedTitle = truncateText(title, MAX_LISTED_TITLE_LENGTH);
  return truncatedTitle === title ? title : `${truncatedTitle.trimEnd()}…`;
}
