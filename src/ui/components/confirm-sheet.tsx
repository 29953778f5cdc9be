import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <AppText color="textSecondary">{props.message}</AppText>
      <View style={styles.buttons}>
        <Button variant="destructive" label={props.confirmLabel} onPress={props.onConfirm} />
        <Button variant="plain" label={props.cancelLabel} onPress={props.onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xxs } });
