import { zodResolver } from '@hookform/resolvers/zod';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hasAccess } from '@/core/domain/access';
import {
  createEntryFormSchema,
  getLatestEntryDate,
  hasEntryChanges,
  toEntryFields,
  toEntryForm,
  type EntryFields,
  type EntryFormValues,
} from '@/core/domain/journal-form';
import { useAppState } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { Deferred } from '@/ui/components/deferred';
import { Notice } from '@/ui/components/notice';
import { ScrollContent } from '@/ui/components/scroll-content';
import { playHaptic } from '@/ui/motion';
import { EditorHeader } from '@/ui/navigation/editor-header';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';
import { spacing } from '@/ui/theme';
import { DateField } from './date-field';
import { EntryTextField } from './entry-text-field';
import { MoodField } from './mood-field';
import { PhotoField } from './photo-field';
import { usePhotoImport } from './use-photo-import';

interface EntryEditorProps {
  heading: string;
  initialFields: EntryFields;
  /** Returns false if the save was refused, which keeps the editor open. */
  onSave: (fields: EntryFields) => boolean;
  /** Returns false if the deletion was refused. Omit it for a new entry. */
  onDelete?: () => boolean;
}

export function EntryEditor(props: EntryEditorProps): ReactElement {
  const { heading, initialFields, onSave, onDelete } = props;
  const initialValues = toEntryForm(initialFields);
  const canEdit = useAppState(({ data, moment }) => hasAccess(data, moment.now));
  const latestDate = useAppState(({ moment }) =>
    getLatestEntryDate(moment.today, initialFields.date),
  );
  const form = useForm<EntryFormValues>({
    resolver: zodResolver(createEntryFormSchema(latestDate)),
    defaultValues: initialValues,
    mode: 'onChange',
  });
  const photoImport = usePhotoImport((fileName) => form.setValue('photoFileName', fileName));
  const hasChanges = useWatch({
    control: form.control,
    compute: (values) => hasEntryChanges(initialValues, values),
  });
  const { discardSheet, commitAndClose } = useUnsavedChangesGuard(hasChanges);

  function saveValues(values: EntryFormValues): boolean {
    return !hasEntryChanges(initialValues, values) || onSave(toEntryFields(values));
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (!(await photoImport.waitForImport())) return;
    await form.handleSubmit(
      (values) => commitAndClose(() => saveValues(values)),
      () => playHaptic('error'),
    )();
  }

  return (
    <FormProvider {...form}>
      <EditorHeader title={heading} onSave={() => void submitForm()} />
      {/* The modal slides up, so the fields are off screen in its first frame. */}
      <Deferred>
        <ScrollContent>
          <View style={styles.page}>
            {canEdit ? null : (
              <Notice
                icon={BookOpen}
                title="Always yours to read"
                message="Saving changes needs a membership."
              />
            )}
            <DateField latestDate={latestDate} />
            <EntryTextField shouldFocus={initialFields.text === ''} />
          </View>
          <MoodField />
          <PhotoField status={photoImport.status} onPick={photoImport.startImport} />
          {onDelete ? (
            <Button
              variant="destructive"
              icon={Trash}
              label="Delete entry"
              onPress={() => commitAndClose(onDelete)}
            />
          ) : null}
        </ScrollContent>
      </Deferred>
      {discardSheet}
    </FormProvider>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: spacing.sm, gap: spacing.xs } });
