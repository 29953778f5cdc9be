import type { ReactElement } from 'react';
import type { CompletedEntry } from '@/core/domain/completed-entries';
import type { Task } from '@/core/domain/task';
import type { ListHeadingProps } from './list-heading';

/** A row's position in its card, which decides its rounded corners. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface RowItem extends RowPosition {
  type: 'row';
  key: string;
  task: Task;
  /** Present for a completed row. */
  entry?: CompletedEntry;
  /** False under a heading that already names the date. */
  isDateShown: boolean;
}

interface HeadingItem extends ListHeadingProps {
  type: 'heading';
  key: string;
}

interface ElementItem {
  type: 'element';
  key: string;
  element: ReactElement;
}

export type TaskItem = RowItem | HeadingItem | ElementItem;

interface RowOptions {
  isDateShown?: boolean;
  /** The card continues with another row after these. */
  hasTrailingRow?: boolean;
}

/** The rows of one card. An open row's key is its task's ID; a completed row's is its Completion's. */
export function buildRowItems(
  records: (Task | CompletedEntry)[],
  { isDateShown = false, hasTrailingRow = false }: RowOptions = {},
): TaskItem[] {
  return records.map((record, index) => {
    const isEntry = 'completion' in record;
    return {
      type: 'row',
      key: isEntry ? record.completion.id : record.id,
      task: isEntry ? record.task : record,
      entry: isEntry ? record : undefined,
      isDateShown,
      isFirst: index === 0,
      isLast: index === records.length - 1 && !hasTrailingRow,
    };
  });
}
