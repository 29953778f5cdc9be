import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AbsenceTask } from '@/core/domain/absence-tasks';
import { Card } from '@/ui/components/card';
import { createStyles, sizes } from '@/ui/theme';

interface AbsenceTaskListProps {
  absenceTasks: AbsenceTask[];
  /** The approximate largest share of the window's height that the list takes, from 0 to 1. */
  maxHeightRatio: number;
  renderRow: (absenceTask: AbsenceTask) => ReactElement;
}

function Separator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

/** A card of rows for a sheet. It scrolls by itself, also by keyboard, so what follows stays in view. */
export function AbsenceTaskList(props: AbsenceTaskListProps): ReactElement {
  const { absenceTasks, maxHeightRatio, renderRow } = props;
  const windowHeight = useWindowDimensions().height;
  // Half a row at the bottom edge shows that the list scrolls.
  const maxRowCount = Math.round((windowHeight * maxHeightRatio) / sizes.row) - 0.5;
  const maxHeight = maxRowCount * sizes.row;

  // FlashList needs a fixed height, so it is used only when the rows are certain to fill it.
  if (absenceTasks.length > maxRowCount) {
    return (
      <Card style={{ height: maxHeight }}>
        <FlashList
          tabIndex={0}
          data={absenceTasks}
          keyExtractor={({ task }) => task.id}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Separator}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} style={{ maxHeight }}>
        {absenceTasks.map((absenceTask, index) => (
          <Fragment key={absenceTask.task.id}>
            {index > 0 ? <Separator /> : null}
            {renderRow(absenceTask)}
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
}));
