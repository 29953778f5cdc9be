import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { UNDO_TIMEOUT_MS } from '@/core/domain/completion';
import type { Task } from '@/core/domain/task';
import { selectVariant } from '@/core/domain/variants';
import type { AppStore } from '@/core/store/app-store';
import { reopenTask } from '@/core/store/task-actions';
import { PetFace, type PetReaction } from '@/features/pet';
import { Deferred } from '@/ui/components/deferred';
import type { Toast } from '@/ui/components/toast-context';
import { COMPLETION_LINES } from './completion-lines';

const PET_FACE_SIZE = 40;

/** Mounts the face's SVG after the frame that responds to the tap, while the toast is still faint. */
function DeferredPetFace({ reaction }: { reaction: PetReaction }): ReactElement {
  return (
    <View style={{ width: PET_FACE_SIZE, height: PET_FACE_SIZE }}>
      <Deferred>
        <PetFace size={PET_FACE_SIZE} reaction={reaction} />
      </Deferred>
    </View>
  );
}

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
  return createUndoToast(
    // A replacer function keeps `$` patterns in the name literal.
    line.replace('{name}', () => pet.name),
    <DeferredPetFace reaction={{ id: completionId, kind: 'completion', effort: task.effort }} />,
    () => reopenTask(store, completionId),
  );
}
