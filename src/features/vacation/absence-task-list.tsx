import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AbsenceTask } from '@/core/domain/absence-tasks';
import { Card } from '@/ui/components/card';
import { createStyles, sizes } from '@/ui/theme';

interface AbsenceTaskListProps {
  absenceTasks: AbsenceTask[];
  /** The largest share of the window's height that the list takes, from 0 to 1. */
  maxHeightRatio: number;
  renderRow: (absenceTask: AbsenceTask) => ReactElement;
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

/** A virtualized card of rows for a sheet. It scrolls by itself, so what follows stays in view. */
export function AbsenceTaskList(props: AbsenceTaskListProps): ReactElement {
  const { absenceTasks, maxHeightRatio, renderRow } = props;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const rowHeight = sizes.row * Math.max(fontScale, 1) + StyleSheet.hairlineWidth;
  // Half a row at the bottom edge shows that the list scrolls.
  const maxRowCount = Math.round((windowHeight * maxHeightRatio) / rowHeight) - 0.5;
  const height = Math.min(absenceTasks.length, maxRowCount) * rowHeight;
  return (
    <Card>
      <View style={{ height }}>
        <FlashList
          data={absenceTasks}
          keyExtractor={({ task }) => task.id}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Separator}
          alwaysBounceVertical={false}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
}));
