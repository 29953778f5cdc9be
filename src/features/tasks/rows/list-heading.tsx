import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '@/ui/components/section-header';
import { spacing } from '@/ui/theme';

export interface ListHeadingProps {
  title: string;
  detail?: string;
  /** At the trailing edge, or on its own line when the text size is enlarged. */
  control?: ReactElement;
}

export const ListHeading = memo(function ListHeading({
  title,
  detail,
  control,
}: ListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <SectionHeader title={title} detail={detail}>
        {control}
      </SectionHeader>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 10, paddingBottom: 2, paddingHorizontal: spacing.screen },
});
