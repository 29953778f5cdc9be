import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/core/domain/local-date';
import { getDayIndex, selectVariant, type Variants } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { PetScene } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { radius, spacing } from '@/ui/theme';
import { describeVacation } from './vacation-text';

interface VacationHeroProps {
  speechLines: Variants<string>;
  endsOn: LocalDate | undefined;
  subtitle: string;
}

/** The beach scene above the vacation's dates. */
export function VacationHero({ speechLines, endsOn, subtitle }: VacationHeroProps): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const time = useAppState((state) => state.moment.time);
  const locale = useAppState((state) => state.locale);
  const speech = selectVariant(speechLines, getDayIndex(today));
  return (
    <Card style={styles.card}>
      <PetScene backdrop="beach" time={time} mood="away" speech={speech} />
      <View style={styles.text}>
        <AppText variant="heading">{describeVacation(endsOn, today, locale)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
