import type { ReactElement } from 'react';
import { ConfirmSheet } from '../components/confirm-sheet';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here isn’t saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={props.onDiscard}
      onCancel={props.onKeepEditing}
    />
  );
}
