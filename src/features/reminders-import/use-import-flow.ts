import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ImportResult } from '@/core/domain/reminders/import-reminders';
import type { ReminderList } from '@/core/domain/reminders/reminder';
import type { RemindersPermission } from '@/core/services/reminders/reminders-service';
import { importReminders } from '@/core/store/reminders-actions';
import { useAppStore } from '@/core/store/store-context';

type ImportStep =
  | { name: 'checking' | 'intro' | 'prompting' | 'denied' | 'loading' | 'noLists' | 'failed' }
  | { name: 'choosing'; lists: ReminderList[] }
  | { name: 'importing'; lists: ReminderList[]; listIndex: number }
  | { name: 'finished'; result: ImportResult };

/** The steps whose content the user can change in the Settings or Reminders app. */
const REFRESHED_STEPS: ImportStep['name'][] = ['intro', 'denied', 'noLists', 'choosing'];

interface ImportFlow {
  step: ImportStep;
  requestPermission: () => void;
  /** Returns to the lists, which also cancels a running import. */
  reloadLists: () => void;
  startImport: (lists: ReminderList[]) => void;
}

type Operation = (showStep: (step: ImportStep) => void, signal: AbortSignal) => Promise<void>;

export function useImportFlow(): ImportFlow {
  const store = useAppStore();
  const { reminders, lifecycle } = store.services;
  const [step, setStep] = useState<ImportStep>({ name: 'checking' });
  const controllerRef = useRef<AbortController>(undefined);

  /** Aborts the previous operation, which can then no longer change the step. */
  function runOperation(operation: Operation): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function showStep(nextStep: ImportStep): void {
      if (!signal.aborted) setStep(nextStep);
    }
    operation(showStep, signal).catch(() => showStep({ name: 'failed' }));
  }

  function loadLists(pendingPermission: Promise<RemindersPermission>): void {
    runOperation(async (showStep) => {
      const permission = await pendingPermission;
      if (permission === 'undetermined') return showStep({ name: 'intro' });
      if (permission === 'denied') return showStep({ name: 'denied' });
      if (step.name !== 'choosing') showStep({ name: 'loading' });
      const lists = await reminders.getLists();
      showStep(lists.length > 0 ? { name: 'choosing', lists } : { name: 'noLists' });
    });
  }

  function reloadLists(): void {
    loadLists(reminders.getPermission());
  }

  function requestPermission(): void {
    setStep({ name: 'prompting' });
    loadLists(reminders.requestPermission());
  }

  function startImport(lists: ReminderList[]): void {
    runOperation(async (showStep, signal) => {
      const result = await importReminders(store, lists, {
        signal,
        onListStart: (listIndex) => showStep({ name: 'importing', lists, listIndex }),
      });
      showStep(result ? { name: 'finished', result } : step);
    });
  }

  const handleMount = useEffectEvent(reloadLists);
  const handleLifecycleChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground && REFRESHED_STEPS.includes(step.name)) reloadLists();
  });

  useEffect(() => {
    handleMount();
    return () => controllerRef.current?.abort();
  }, []);
  useEffect(
    () => lifecycle.subscribe((isForeground) => handleLifecycleChange(isForeground)),
    [lifecycle],
  );

  return { step, requestPermission, reloadLists, startImport };
}
