import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { createListFormSchema, getNextListColor, type ListFields } from '@/core/domain/list-edits';
import type { TaskList } from '@/core/domain/task-list';
import { addList, updateList } from '@/core/store/list-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { TextField } from '@/ui/components/text-field';
import { playHaptic } from '@/ui/motion';
import { DiscardChangesSheet } from '@/ui/navigation/discard-changes-sheet';
import { ColorPalette } from './color-palette';
import { DeleteListButton } from './delete-list-button';

interface ListSheetProps {
  /** The list to edit. Undefined creates one. */
  list: TaskList | undefined;
  onAdded: (listId: string) => void;
  onClose: () => void;
}

interface NameFieldProps {
  control: Control<ListFields>;
  onSubmit: () => void;
}

/** It subscribes inside the sheet, whose portal passes on props late and would drop keystrokes. */
function NameField({ control, onSubmit }: NameFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });
  return (
    <TextField
      ref={ref}
      label="Name"
      placeholder="Home, Work, Someday…"
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

export function ListSheet({ list, onAdded, onClose }: ListSheetProps): ReactElement {
  const store = useAppStore();
  const lists = useAppState((state) => state.data.lists);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm<ListFields>({
    resolver: zodResolver(createListFormSchema(lists.filter(({ id }) => id !== list?.id))),
    defaultValues: { name: list?.name ?? '', colorHex: list?.colorHex ?? getNextListColor(lists) },
  });
  const { field: colorField } = useController({ control, name: 'colorHex' });

  function saveList(fields: ListFields): void {
    if (list) {
      if (updateList(store, list.id, fields)) onClose();
      return;
    }
    const listId = addList(store, fields);
    if (!listId) return;
    onAdded(listId);
    onClose();
  }
  const submitForm = handleSubmit(saveList, () => playHaptic('error'));

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title={list ? 'Edit list' : 'New list'}
      onOpen={list ? undefined : () => setFocus('name')}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <NameField control={control} onSubmit={submitForm} />
      <ColorPalette value={colorField.value} onChange={colorField.onChange} />
      <Button label={list ? 'Save' : 'Create list'} onPress={submitForm} />
      {list ? <DeleteListButton list={list} onDeleted={onClose} /> : null}
    </Sheet>
  );
}
