import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { LocalDate } from '@/core/domain/local-date';
import { findRecord } from '@/core/domain/records';
import { isWelcomeDone } from '@/core/domain/settings';
import type { Task } from '@/core/domain/task';
import type { NotificationResponse } from '@/core/services/notifications/notification-service';
import { isLetterAvailable } from '@/core/store/letter-actions';
import { snoozeReminder } from '@/core/store/notification-actions';
import { useAppStore } from '@/core/store/store-context';
import { completeTask } from '@/core/store/task-actions';
import { applyEventsAndRefresh } from '@/core/store/time-sync';
import { requireAccess } from '@/core/store/update-data';
import { createCompletionToast } from '@/features/tasks';
import { useShowToast } from '@/ui/components/toast-context';

const STALE_REMINDER_MESSAGE = 'That reminder is out of date, so nothing changed.';

function openHome(): void {
  // With a screen above the tabs, `navigate` would push a second copy of them.
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Handles taps on notifications and their actions. Mount it once, beside the root navigator. */
export function NotificationRouter(): null {
  const store = useAppStore();
  const showToast = useShowToast();
  const pathname = usePathname();

  function completeOccurrence(task: Task, occurrenceDate: LocalDate): void {
    const completionId = completeTask(store, { taskId: task.id, occurrenceDate });
    if (completionId) showToast(createCompletionToast(store, task, completionId));
    else showToast({ message: STALE_REMINDER_MESSAGE });
  }

  function snoozeOccurrence(taskId: string, occurrenceDate: LocalDate): void {
    const isSnoozed = snoozeReminder(store, { taskId, occurrenceDate });
    showToast({ message: isSnoozed ? 'I’ll remind you in an hour.' : STALE_REMINDER_MESSAGE });
  }

  function openLetter(letterId: string): void {
    const path = isLetterAvailable(store, letterId) ? `/letters/${letterId}` : '/letters';
    if (pathname !== path) router.push(path);
  }

  const handleResponse = useEffectEvent(({ action, item }: NotificationResponse) => {
    if (!isWelcomeDone(store.getState().data.settings)) return;
    // iOS delivers the response before the foreground event.
    applyEventsAndRefresh(store);
    const { taskId, occurrenceDate, letterId } = item;
    if (letterId) return openLetter(letterId);
    if (!taskId || !occurrenceDate) return openHome();
    const task = findRecord(store.getState().data.tasks, taskId);
    if (task?.status !== 'open') {
      return showToast({ message: 'That one is already off your list.' });
    }
    if (!requireAccess(store)) return;
    if (action === 'complete') completeOccurrence(task, occurrenceDate);
    else if (action === 'snooze') snoozeOccurrence(taskId, occurrenceDate);
    else if (pathname !== `/task/${taskId}`) router.push(`/task/${taskId}`);
  });

  useEffect(
    () => store.services.notifications.subscribe((response) => handleResponse(response)),
    [store],
  );
  return null;
}
