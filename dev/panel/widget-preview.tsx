import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_SCORE } from '@/core/domain/mood';
import type { WidgetEvent } from '@/core/domain/widget/widget-event';
import type { MoodEntry, WidgetTask } from '@/core/domain/widget/widget-snapshot';
import { createWidgetPet, createWidgetScene } from '@/features/pet/art/widget-drawings';
import { DrawingView } from '@/features/pet/drawing-view';
import { AppText } from '@/ui/components/app-text';
import { createStyles, radius, useTheme } from '@/ui/theme';

// The sizes are those of the medium widget in targets/widget.
const HEIGHT = 158;
const PET_WIDTH = 132;
const VISIBLE_ROW_COUNT = 3;

interface WidgetPreviewProps {
  entry: MoodEntry;
  reaction?: WidgetEvent['type'];
  tasks: WidgetTask[];
  dueCount: number;
  onPet: () => void;
  onComplete: (task: WidgetTask) => void;
}

function PetTile({ entry, reaction, onPet }: WidgetPreviewProps): ReactElement {
  const styles = useStyles();
  const period = useTheme().isDark ? 'night' : 'day';
  const { mood, score } = entry;
  return (
    <Pressable
      role="button"
      aria-label="Widget: pet"
      disabled={mood === 'sleeping'}
      onPress={onPet}
      style={styles.petTile}
    >
      <View style={[styles.scene, mood === 'away' ? { left: 0 } : { right: 0 }]}>
        <DrawingView drawing={createWidgetScene(mood === 'away' ? 'beach' : 'meadow', period)} />
      </View>
      <View style={styles.pet}>
        <DrawingView drawing={createWidgetPet(mood, reaction)} />
      </View>
      <View style={styles.moodLabel}>
        <AppText variant="title" style={styles.moodText}>
          {mood}
        </AppText>
        <View style={styles.meter}>
          <View style={[styles.meterFill, { width: `${(100 * score) / MAX_SCORE}%` }]} />
        </View>
      </View>
    </Pressable>
  );
}

/** An approximation of the medium widget, whose real views are SwiftUI. */
export function WidgetPreview(props: WidgetPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.widget}>
      <PetTile {...props} />
      <View style={styles.taskPanel}>
        <View style={styles.header}>
          <AppText variant="title" style={styles.heading}>
            Up next
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.detail}>
            {props.dueCount} left
          </AppText>
        </View>
        {props.tasks.slice(0, VISIBLE_ROW_COUNT).map((task) => (
          <Pressable
            key={task.id}
            role="button"
            aria-label={`Widget: complete ${task.title}`}
            onPress={() => props.onComplete(task)}
            style={styles.row}
          >
            <View style={styles.circle} />
            <View style={styles.labels}>
              <AppText variant="caption" numberOfLines={1} style={styles.title}>
                {task.title}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.detail}
              >
                {task.detail}
              </AppText>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  widget: {
    width: '100%',
    maxWidth: 338,
    height: HEIGHT,
    flexDirection: 'row',
    borderRadius: 22,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  petTile: { width: PET_WIDTH, paddingTop: 6, alignItems: 'center', overflow: 'hidden' },
  scene: { position: 'absolute', top: 0, width: HEIGHT, height: HEIGHT },
  pet: { width: 116, height: 116 },
  moodLabel: {
    height: 26,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  moodText: { fontSize: 12, lineHeight: 16, letterSpacing: 0, textTransform: 'capitalize' },
  meter: { width: 38, height: 6, borderRadius: radius.pill, backgroundColor: colors.separator },
  meterFill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.chartFill },
  taskPanel: { flex: 1, paddingTop: 11, paddingLeft: 13, paddingRight: 16 },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  heading: { fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  row: { height: 40, flexDirection: 'row', alignItems: 'center', gap: 11 },
  circle: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  labels: { flex: 1 },
  title: { fontSize: 14 },
  detail: { fontSize: 11, lineHeight: 14 },
}));
