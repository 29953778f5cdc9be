import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { formatTime } from '@/core/domain/format';
import type { LocalTime } from '@/core/domain/local-date';
import { useAppState } from '@/core/store/store-context';
import { PickerSheet } from '@/features/pickers';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { PressableScale } from '@/ui/motion';
import { createStyles, radius, sizes, spacing } from '@/ui/theme';
import { StepQuestion } from './step-question';

const LABEL = 'Morning rundown';

interface TimeStepProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeStep({ time, onChange }: TimeStepProps): ReactElement {
  const styles = useStyles();
  const timeText = useAppState((state) => formatTime(time, state.locale));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <StepQuestion
      title="When do we start?"
      description="Each morning I’ll bring you a short rundown of the day’s top tasks."
    >
      <PressableScale
        aria-label={`${LABEL}, ${timeText}`}
        accessibilityHint="Changes the time"
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <Icon icon={Sunrise} size={22} color="accent" />
        <AppText variant="heading" isCentered style={styles.time}>
          {timeText}
        </AppText>
        <Icon icon={ChevronsUpDown} size={22} color="textSecondary" />
      </PressableScale>
      {isPickerOpen ? (
        <PickerSheet
          mode="time"
          title={LABEL}
          initialValue={time}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </StepQuestion>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.inputBackground,
  },
  time: { flex: 1, fontSize: 22, lineHeight: 30 },
}));
