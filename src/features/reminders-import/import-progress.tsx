import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ReminderList } from '@/core/domain/reminders/reminder';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { ENTER_DURATION_MS } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';
import { PetMessage } from './pet-message';

interface ImportProgressProps {
  lists: ReminderList[];
  /** The index of the list that is being read. */
  listIndex: number;
  onCancel: () => void;
}

export function ImportProgress({ lists, listIndex, onCancel }: ImportProgressProps): ReactElement {
  const styles = useStyles();
  // The list that is being read counts as half done.
  const percent = Math.round((100 * (listIndex + 0.5)) / lists.length);
  return (
    <PetMessage
      icon={ListPlus}
      title="Bringing them over"
      message="They all arrive together at the end."
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <Animated.View
          style={[
            styles.fill,
            {
              width: `${percent}%`,
              transitionProperty: 'width',
              transitionDuration: ENTER_DURATION_MS,
            },
          ]}
        />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {`List ${listIndex + 1} of ${lists.length}`}
      </AppText>
    </PetMessage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
