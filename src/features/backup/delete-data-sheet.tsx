import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { TextField } from '@/ui/components/text-field';

const CONFIRMATION_WORD = 'DELETE';

type Focusable = Pick<TextInput, 'focus'> | null | undefined;

interface ConfirmationFormProps {
  onInputChange: (input: Focusable) => void;
  onConfirm: () => void;
}

function ConfirmationForm({ onInputChange, onConfirm }: ConfirmationFormProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <>
      <AppText color="textSecondary">This can’t be undone.</AppText>
      <TextField
        ref={onInputChange}
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        variant="destructive"
        label="Delete everything"
        isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={onConfirm}
      />
    </>
  );
}

interface DeleteDataSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteDataSheet({ onConfirm, onClose }: DeleteDataSheetProps): ReactElement {
  const inputRef = useRef<Focusable>(undefined);
  return (
    <Sheet title="Delete all data?" onClose={onClose} onOpen={() => inputRef.current?.focus()}>
      <ConfirmationForm
        onInputChange={(input) => void (inputRef.current = input)}
        onConfirm={onConfirm}
      />
    </Sheet>
  );
}
