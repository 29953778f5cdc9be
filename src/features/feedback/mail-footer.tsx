import Copy from 'lucide-react-native/icons/copy';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/components/button';
import { spacing } from '@/ui/theme';

type MailFooterProps = ComponentProps<typeof Button> & { onCopy: () => void };

/** "Copy" beside the primary button, which takes the remaining props. */
export function MailFooter({ onCopy, ...buttonProps }: MailFooterProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="secondary" icon={Copy} label="Copy" onPress={onCopy} />
      <Button {...buttonProps} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  primary: { flex: 1, paddingHorizontal: spacing.sm },
});
