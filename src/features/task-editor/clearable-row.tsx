import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '@/ui/components/icon';
import { IconButton } from '@/ui/components/icon-button';
import { ListRow } from '@/ui/components/list-row';
import { spacing } from '@/ui/theme';

interface ClearableRowProps {
  icon: IconComponent;
  title: string;
  value: string | undefined;
  clearLabel: string;
  onPress: () => void;
  onClear: () => void;
}

/** The clear button is beside the row, since VoiceOver cannot reach a button inside a button. */
export function ClearableRow(props: ClearableRowProps): ReactElement {
  const { value, clearLabel, onClear, ...rowProps } = props;
  return (
    <View style={styles.container}>
      <ListRow
        {...rowProps}
        value={value ?? 'None'}
        hasChevron={!value}
        trailing={value ? <View style={styles.buttonSpace} /> : null}
      />
      {value ? (
        <View style={styles.button}>
          <IconButton icon={X} label={clearLabel} isPlain onPress={onClear} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  buttonSpace: { width: 18 },
  button: { position: 'absolute', right: spacing.xxs },
});
