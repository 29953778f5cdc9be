import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { MAX_PET_NAME_LENGTH, petNameInputSchema } from '@/core/domain/pet';
import { countCharacters } from '@/core/domain/text';
import { renamePet } from '@/core/store/pet-actions';
import { useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { Sheet } from '@/ui/components/sheet';
import { TextField } from '@/ui/components/text-field';

const renameFormSchema = z.object({ name: petNameInputSchema });

interface RenamePetSheetProps {
  currentName: string;
  onClose: () => void;
}

export function RenamePetSheet({ currentName, onClose }: RenamePetSheetProps): ReactElement {
  const store = useAppStore();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { name: currentName },
    mode: 'onChange',
  });
  const saveName = handleSubmit(({ name }) => {
    if (renamePet(store, name)) onClose();
  });

  return (
    <Sheet title="What will you call me?" onOpen={() => setFocus('name')} onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Pet name"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => saveName()}
            error={fieldState.error?.message}
            counter={`${countCharacters(field.value.trim())} / ${MAX_PET_NAME_LENGTH}`}
            selectTextOnFocus
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
      <Button label="Save" onPress={saveName} />
    </Sheet>
  );
}
