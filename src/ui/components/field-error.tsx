import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { useAnnouncement } from './use-announcement';

/** An error beside a field. It renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} size={15} color="destructive" />
      <AppText variant="caption" color="destructive" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  message: { flexShrink: 1 },
});
