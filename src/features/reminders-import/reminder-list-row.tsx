import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { getReminderListName } from '@/core/domain/reminders/import-reminders';
import type { ReminderList } from '@/core/domain/reminders/reminder';
import { Icon } from '@/ui/components/icon';
import { ListRow } from '@/ui/components/list-row';
import { createStyles } from '@/ui/theme';
import { ListBadge } from './list-badge';

const BOX_SIZE = 26;

interface ReminderListRowProps {
  list: ReminderList;
  isChecked: boolean;
  onToggle: () => void;
}

export function ReminderListRow({ list, isChecked, onToggle }: ReminderListRowProps): ReactElement {
  const styles = useStyles();
  const name = getReminderListName(list);
  const isEmpty = list.reminderCount === 0;
  const subtitle = isEmpty ? 'Nothing to import' : formatCount(list.reminderCount, 'reminder');
  const checkbox = (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked ? <Icon icon={Check} size={15} strokeWidth={3} color="onPrimary" /> : null}
    </View>
  );
  return (
    <Pressable
      role="checkbox"
      aria-label={`${name}, ${subtitle}`}
      aria-checked={isChecked}
      disabled={isEmpty}
      onPress={onToggle}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        title={name}
        subtitle={subtitle}
        leading={<ListBadge colorHex={list.colorHex} />}
        trailing={isEmpty ? undefined : checkbox}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { backgroundColor: colors.inputBackground },
}));
