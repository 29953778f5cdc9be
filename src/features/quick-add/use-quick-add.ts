import { useState } from 'react';
import type { LocalDate } from '@/core/domain/local-date';
import { parseQuickAdd, type QuickAddResult } from '@/core/domain/quick-add';
import { titleInputSchema } from '@/core/domain/task';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { addTask } from '@/core/store/task-actions';
import { useShowToast } from '@/ui/components/toast-context';
import { playHaptic } from '@/ui/motion';
import { describeSchedule } from './describe-schedule';

export interface QuickAddOptions {
  listId?: string;
  /** The due date of a task typed with no date. */
  defaultDueDate?: LocalDate;
  onAdded?: (taskId: string) => void;
}

interface QuickAddState {
  text: string;
  error?: string;
  /** Describes the typed schedule, unless the user removed it. */
  scheduleLabel?: string;
  isRepeating: boolean;
  changeText: (text: string) => void;
  removeSchedule: () => void;
  submitTask: () => void;
}

export function useQuickAdd({ listId, defaultDueDate, onAdded }: QuickAddOptions): QuickAddState {
  const store = useAppStore();
  const showToast = useShowToast();
  const today = useAppState((state) => state.moment.today);
  const time = useAppState((state) => state.moment.time);
  const locale = useAppState((state) => state.locale);
  const [text, setText] = useState('');
  const [removedLabel, setRemovedLabel] = useState<string>();

  const isEmpty = text.trim() === '';
  const parsed: QuickAddResult = isEmpty ? { title: '' } : parseQuickAdd(text, today, time);
  const parsedLabel = describeSchedule(parsed, today, locale);
  const scheduleLabel = parsedLabel === removedLabel ? undefined : parsedLabel;
  const input: QuickAddResult = scheduleLabel ? parsed : { title: text };
  const title = isEmpty ? undefined : titleInputSchema.safeParse(input.title);

  function changeText(value: string): void {
    setText(value);
    if (value === '') setRemovedLabel(undefined);
  }

  function submitTask(): void {
    if (!title) return;
    if (!title.success) return playHaptic('error');
    const dueDate = input.dueDate ?? defaultDueDate;
    const reminderOn = input.dueTime !== undefined;
    const taskId = addTask(store, { ...input, title: title.data, listId, dueDate, reminderOn });
    if (!taskId) return;
    playHaptic('selection');
    changeText('');
    // A task for another day does not appear beside the field, so the toast says where it went.
    if (dueDate !== defaultDueDate) showToast({ message: `Task added · ${scheduleLabel}` });
    onAdded?.(taskId);
  }

  return {
    text,
    error: title?.error?.issues[0]?.message,
    scheduleLabel,
    isRepeating: input.repeatRule !== undefined,
    changeText,
    removeSchedule: () => setRemovedLabel(parsedLabel),
    submitTask,
  };
}
