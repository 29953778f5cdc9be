import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { createStyles, sizes, spacing } from '@/ui/theme';
import { RowFrame } from './row-frame';

interface ActionRowProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A button that is the last row of a card. */
export function ActionRow({ label, icon, onPress }: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <RowFrame isLast>
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        <Icon icon={icon} size={16} />
      </Pressable>
    </RowFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  pressed: { backgroundColor: colors.inputBackground },
}));
