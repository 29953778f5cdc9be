import { useState, type ReactElement } from 'react';
import type { EntryFields } from '@/core/domain/journal-form';
import { selectVariant } from '@/core/domain/variants';
import { addEntry } from '@/core/store/journal-actions';
import { useAppStore } from '@/core/store/store-context';
import { AccessGate } from '@/features/membership';
import { PetFace } from '@/features/pet';
import { useShowToast } from '@/ui/components/toast-context';
import { playHaptic } from '@/ui/motion';
import { ModalScreen } from '@/ui/navigation/modal-screen';
import { SAVED_LINES } from '../journal-lines';
import { EntryEditor } from './entry-editor';

const FACE_SIZE = 36;
const TOAST_DURATION_MS = 2500;

export function NewEntryScreen(): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const [initialFields] = useState(() => ({ text: '', date: store.getState().moment.today }));

  function saveEntry(fields: EntryFields): boolean {
    if (!addEntry(store, fields)) return false;
    playHaptic('success');
    showToast({
      message: selectVariant(SAVED_LINES, store.getState().data.journalEntries.length - 1),
      leading: <PetFace size={FACE_SIZE} />,
      durationMs: TOAST_DURATION_MS,
    });
    return true;
  }

  return (
    <AccessGate>
      <ModalScreen>
        <EntryEditor heading="New entry" initialFields={initialFields} onSave={saveEntry} />
      </ModalScreen>
    </AccessGate>
  );
}
