import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/components/button';
import { ConfirmSheet } from '@/ui/components/confirm-sheet';

interface DeleteTaskButtonProps {
  isRepeating: boolean;
  onConfirm: () => void;
}

export function DeleteTaskButton({ isRepeating, onConfirm }: DeleteTaskButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete task"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title="Delete this task?"
          message={
            isRepeating
              ? 'It will leave your list and won’t repeat again.'
              : 'It will leave your list, along with its notes.'
          }
          confirmLabel="Delete"
          cancelLabel="Keep task"
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
