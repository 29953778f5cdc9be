import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitLetterBody, type WeeklyLetter } from '@/core/domain/letters/letter';
import { useAppState } from '@/core/store/store-context';
import { Pet } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/theme';
import { useStationeryPalette } from './palette';
import { AirmailEdge, PawPrint, PetStamp } from './stationery';
import { formatWeekRange } from './week-range';
import { WeekStats } from './week-stats';

export function LetterPaper({ letter }: { letter: WeeklyLetter }): ReactElement {
  const { paper, fold } = useStationeryPalette();
  const locale = useAppState((state) => state.locale);
  const signature = useAppState((state) => letter.signature ?? state.data.pet.name);
  const { greeting, paragraphs, signOff } = splitLetterBody(letter.body);
  return (
    <Card style={[styles.paper, { backgroundColor: paper, borderColor: fold }]}>
      <AirmailEdge />
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.column}>
            <AppText variant="eyebrow" color="accent">
              {formatWeekRange(letter.weekStart, locale, 'withYear')}
            </AppText>
            <AppText variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {greeting}
            </AppText>
          </View>
          <PetStamp />
        </View>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
        <WeekStats stats={letter.stats} />
        <View style={styles.footer}>
          <View style={styles.column}>
            <AppText>{signOff}</AppText>
            <View style={styles.signature}>
              <AppText
                variant="title"
                color="primary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.name}
              >
                {signature}
              </AppText>
              <View style={styles.paw}>
                <PawPrint size={32} />
              </View>
            </View>
          </View>
          <Pet mood="happy" size={108} />
        </View>
      </View>
      <AirmailEdge />
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.tile },
  content: { padding: spacing.xl, paddingBottom: spacing.sm, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1, gap: 6 },
  paragraph: { lineHeight: 25 },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  signature: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    transform: [{ rotate: '-3deg' }],
  },
  name: { flexShrink: 1 },
  paw: { transform: [{ rotate: '18deg' }] },
});
