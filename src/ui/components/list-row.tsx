import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStyles, sizes, spacing } from '../theme';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';
import { IconTile, type Tone } from './icon-tile';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  /** The current value, shown at the trailing edge. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row one option of a single choice, with a check mark in place of the chevron. */
  isSelected?: boolean;
  /** Set to false for a row that acts at once and opens nothing. */
  hasChevron?: boolean;
  /** The text stays legible, since the subtitle often says what enables the row. */
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    tone,
    value,
    onPress,
    isSelected,
    hasChevron = true,
    isDisabled,
  } = props;
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  const titleColor = tone === 'destructive' ? tone : 'textPrimary';
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} isDimmed={isDisabled} /> : props.leading}
      <View style={styles.body}>
        <View style={subtitle ? styles.textWithSubtitle : styles.text}>
          <AppText variant="bodyMedium" color={isDisabled ? 'textSecondary' : titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {props.trailing}
      {isSelected ? <Icon icon={Check} /> : null}
      {onPress && hasChevron && !isOption ? (
        <Icon icon={ChevronRight} size={18} color="controlBorder" />
      ) : null}
    </>
  );
  if (!onPress) {
    return (
      <View aria-disabled={isDisabled} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityValue={{ text: value }}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A value that does not fit beside the text moves under it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  textWithSubtitle: { flexGrow: 1, flexBasis: '55%' },
  value: { flexShrink: 1 },
  pressed: { backgroundColor: colors.inputBackground },
}));
