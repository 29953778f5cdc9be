import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, spacing } from '../theme';
import { AppText } from './app-text';
import { Card } from './card';

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a hairline between each pair of children. */
export function RowGroup({ title, footer, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="eyebrow" color="textSecondary" style={styles.text}>
          {title}
        </AppText>
      ) : null}
      <Card>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.separated}>{child}</View>
        ))}
      </Card>
      {footer ? (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.xxs },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
}));
