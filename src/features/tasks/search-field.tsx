import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/components/icon';
import { IconButton } from '@/ui/components/icon-button';
import { TextField } from '@/ui/components/text-field';
import { sizes, spacing } from '@/ui/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <View>
      <TextField
        label="Search tasks"
        isLabelHidden
        placeholder="Search tasks"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={[styles.accessory, styles.icon]}>
        <Icon icon={Search} size={18} color="textSecondary" />
      </View>
      {query ? (
        <View style={[styles.accessory, styles.clearButton]}>
          <IconButton icon={CircleX} label="Clear search" isPlain onPress={() => onChange('')} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: 40,
    paddingRight: sizes.touchTarget,
  },
  accessory: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: 14, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
