import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/app-text';
import { Button } from '../components/button';
import { createStyles, MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import { goBack } from './go-back';

/** The Cancel and Save header of a modal editor. */
export function EditorHeader({
  title,
  onSave,
}: {
  title: string;
  onSave: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Button
        variant="plain"
        isCompact
        label="Cancel"
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        onPress={goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Button
        isCompact
        label="Save"
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingLeft: spacing.xxs,
    paddingRight: spacing.screen,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  save: { paddingHorizontal: spacing.lg },
}));
