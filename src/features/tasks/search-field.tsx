import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/components/icon';
import { IconButton } from '@/ui/components/icon-button';
import { TextField } from '@/ui/components/text-field';
import { sizes, spacing } from '@/ui/theme';

interface SearchFieldProps {
  /** Called with the trimmed text. */
  onSearch: (query: string) => void;
}

export const SearchField = memo(function SearchField({ onSearch }: SearchFieldProps): ReactElement {
  const [text, setText] = useState('');

  function changeText(value: string): void {
    setText(value);
    // Not a transition: FlashList mutates its layouts during render, so an interruption can throw.
    onSearch(value.trim());
  }

  return (
    <View>
      <TextField
        label="Search tasks"
        isLabelHidden
        placeholder="Search tasks"
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={[styles.accessory, styles.icon]}>
        <Icon icon={Search} size={18} color="textSecondary" />
      </View>
      {text ? (
        <View style={[styles.accessory, styles.clearButton]}>
          <IconButton icon={CircleX} label="Clear search" isPlain onPress={() => changeText('')} />
        </View>
      ) : null}
    </View>
  );
});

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
