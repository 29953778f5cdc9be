import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayIndex, selectVariant, type Variants } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { PetScene } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { radius, spacing } from '@/ui/theme';

interface VacationHeroProps {
  speechLines: Variants<string>;
  title: string;
  subtitle: string;
}

/** The beach scene above the vacation's dates. */
export function VacationHero({ speechLines, title, subtitle }: VacationHeroProps): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const time = useAppState((state) => state.moment.time);
  const speech = selectVariant(speechLines, getDayIndex(today));
  return (
    <Card style={styles.card}>
      <PetScene backdrop="beach" time={time} mood="away" speech={speech} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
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
