import type { ReactNode } from 'react';
import { UNDO_TIMEOUT_MS } from '@/core/domain/completion';
import type { Task } from '@/core/domain/task';
import { selectVariant } from '@/core/domain/variants';
import type { AppStore } from '@/core/store/app-store';
import { reopenTask } from '@/core/store/task-actions';
import { PetFace } from '@/features/pet';
import type { Toast } from '@/ui/components/toast-context';
import { COMPLETION_LINES } from './completion-lines';

const PET_FACE_SIZE = 40;

export function createUndoToast(message: string, leading: ReactNode, onUndo: () => void): Toast {
  return {
    message,
    leading,
    action: { label: 'Undo', onPress: onUndo },
    durationMs: UNDO_TIMEOUT_MS,
  };
}

/** The toast for the Completion `completionId` of `task`, in which the pet's face reacts. */
export function createCompletionToast(store: AppStore, task: Task, completionId: string): Toast {
  const { pet, completions } = store.getState().data;
  const line = selectVariant(COMPLETION_LINES[task.effort], completions.length);
  const toast = createUndoToast(
    // A replacer function keeps `$` patterns in the name literal.
    line.replace('{name}', () => pet.name),
    <PetFace
      size={PET_FACE_SIZE}
      reaction={{ id: completionId, kind: 'completion', effort: task.effort }}
    />,
    () => reopenTask(store, completionId),
  );
  return { ...toast, isDeferred: true };
}
