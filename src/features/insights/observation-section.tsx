import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Flag from 'lucide-react-native/icons/flag';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Repeat from 'lucide-react-native/icons/repeat';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RECENT_DAY_COUNT } from '@/core/domain/insights/hours';
import {
  findObservations,
  selectDailyObservations,
  type Observation,
} from '@/core/domain/insights/observations';
import { useAppState } from '@/core/store/store-context';
import { PetFace } from '@/features/pet';
import { EFFORT_ICONS } from '@/features/tasks';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import type { IconComponent } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/icon-tile';
import { SectionHeader } from '@/ui/components/section-header';
import { sizes, spacing } from '@/ui/theme';
import { describeObservation } from './describe-observation';
import type { InsightsSnapshot } from './use-insights-snapshot';

const OBSERVATION_ICONS: Record<Observation['kind'], IconComponent> = {
  partOfDay: SunMoon,
  weekday: CalendarHeart,
  fullestDay: Sparkles,
  list: FolderHeart,
  routine: Repeat,
  weekend: Sofa,
  tinyTasks: EFFORT_ICONS.tiny,
  largeTasks: EFFORT_ICONS.large,
  highPriority: Flag,
  early: Rabbit,
  widget: LayoutGrid,
};

/** `completions` are those of the last 28 days. Renders nothing if they back no observation. */
export function ObservationSection(props: InsightsSnapshot): ReactElement | null {
  const { completions, tasks, lists, today } = props;
  const petName = useAppState((state) => state.data.pet.name);
  const locale = useAppState((state) => state.locale);
  const observations = selectDailyObservations(
    findObservations(completions, { tasks, lists }),
    today,
  );
  if (observations.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <PetFace size={sizes.touchTarget} />
        <View style={styles.text}>
          <SectionHeader title={`${petName} noticed`} detail={`Last ${RECENT_DAY_COUNT} days`} />
        </View>
      </View>
      {observations.map((observation) => {
        const { title, message } = describeObservation(observation, today, locale);
        return (
          <Card key={observation.kind} accessible role="article" isPadded style={styles.card}>
            <IconTile icon={OBSERVATION_ICONS[observation.kind]} tone="accent" />
            <View style={styles.text}>
              <AppText variant="button">{title}</AppText>
              <AppText color="textSecondary">{message}</AppText>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  card: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
