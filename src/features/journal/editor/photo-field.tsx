import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { EntryFormValues } from '@/core/domain/journal-form';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { FieldError } from '@/ui/components/field-error';
import { FormSection } from '@/ui/components/form-section';
import { ListRow } from '@/ui/components/list-row';
import { spacing, useTheme } from '@/ui/theme';
import { EntryPhoto } from '../entry-photo';
import type { PhotoImportStatus } from './use-photo-import';

const FAILURE_MESSAGE = 'That photo couldn’t be added. Try again.';

interface PhotoFieldProps {
  status: PhotoImportStatus;
  onPick: () => void;
}

export function PhotoField({ status, onPick }: PhotoFieldProps): ReactElement {
  const { colors } = useTheme();
  const {
    field: { value: fileName, onChange: setFileName },
  } = useController<EntryFormValues, 'photoFileName'>({ name: 'photoFileName' });
  const isImporting = status === 'importing';
  return (
    <FormSection title="Photo">
      <FieldError message={status === 'failed' ? FAILURE_MESSAGE : undefined} />
      {fileName ? (
        <>
          <EntryPhoto fileName={fileName} label="View photo" />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              isCompact
              icon={Images}
              label="Replace"
              accessibilityLabel="Replace photo"
              isLoading={isImporting}
              onPress={onPick}
              style={styles.button}
            />
            <Button
              variant="secondary"
              isCompact
              icon={X}
              label="Remove"
              accessibilityLabel="Remove photo"
              isDisabled={isImporting}
              onPress={() => setFileName(null)}
              style={styles.button}
            />
          </View>
        </>
      ) : (
        <Card>
          <ListRow
            icon={ImagePlus}
            title="Add a photo"
            subtitle="Saved without its location"
            trailing={isImporting ? <ActivityIndicator color={colors.primary} /> : null}
            hasChevron={!isImporting}
            isDisabled={isImporting}
            onPress={onPick}
          />
        </Card>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
});
