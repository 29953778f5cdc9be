import Flower2 from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDate } from '@/core/domain/format';
import { createMoment } from '@/core/domain/moment';
import type { AppState } from '@/core/store/app-store';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { useMood } from '@/core/store/use-mood';
import { Pet } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/theme';
import { RenamePetSheet } from './rename-pet-sheet';

const PORTRAIT_SIZE = 120;
/** A longer name does not fit beside the portrait at the title size. */
const MAX_TITLE_NAME_LENGTH = 10;
/** A longer word would break beside the portrait on a small phone, so the name goes below it. */
const MAX_INLINE_WORD_LENGTH = 12;

function selectStartDateLabel({ data, moment, locale }: AppState): string {
  const { today } = createMoment(data.settings.welcomeDoneAt ?? moment.now, moment.timeZone);
  return formatDate(today, 'withYear', locale);
}

function Total({ icon, label }: { icon: IconComponent; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.total}>
      <Icon icon={icon} size={16} color="accent" />
      <AppText variant="label" style={styles.totalLabel}>
        {label}
      </AppText>
    </View>
  );
}

export function PetProfileCard(): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const name = useAppState((state) => state.data.pet.name);
  const mood = useMood();
  const startDateLabel = useAppState(selectStartDateLabel);
  const completionCount = useAppState((state) => state.data.completions.length);
  const pettingCount = useAppState((state) => state.data.petInteractions.length);
  const [isRenaming, setIsRenaming] = useState(false);
  const isStacked = name.split(' ').some((word) => word.length > MAX_INLINE_WORD_LENGTH);

  return (
    <Card style={styles.card}>
      <View style={[styles.identity, isStacked && styles.stackedIdentity]}>
        <View style={styles.portrait}>
          <Pet mood={mood} size={PORTRAIT_SIZE} />
        </View>
        <View style={isStacked ? styles.stackedDetails : styles.details}>
          <AppText
            role="heading"
            variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
            isCentered={isStacked}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered={isStacked}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {`Yours since ${startDateLabel}`}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            icon={Pencil}
            label="Rename"
            accessibilityLabel={`Rename ${name}`}
            onPress={() => setIsRenaming(requireAccess(store))}
            style={[styles.renameButton, isStacked && styles.stackedRenameButton]}
          />
        </View>
      </View>
      {completionCount + pettingCount > 0 ? (
        <View style={styles.totals}>
          {completionCount > 0 ? (
            <Total icon={Flower2} label={`${formatCount(completionCount, 'flower')} grown`} />
          ) : null}
          {pettingCount > 0 ? (
            <Total icon={Heart} label={formatCount(pettingCount, 'head pat')} />
          ) : null}
        </View>
      ) : null}
      {isRenaming ? (
        <RenamePetSheet currentName={name} onClose={() => setIsRenaming(false)} />
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.sheet },
  identity: { padding: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portrait: { borderRadius: radius.card, backgroundColor: colors.primaryContainer },
  details: { flex: 1 },
  renameButton: { marginTop: spacing.sm, alignSelf: 'flex-start' },
  stackedIdentity: { padding: spacing.md, flexDirection: 'column', gap: spacing.xs },
  stackedDetails: { alignSelf: 'stretch' },
  stackedRenameButton: { alignSelf: 'center' },
  totals: {
    padding: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  total: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  totalLabel: { flexShrink: 1 },
}));
