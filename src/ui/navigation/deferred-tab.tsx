import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Deferred } from '../components/deferred';
import { PageHeader } from '../components/page-header';
import { Screen } from '../components/screen';
import { spacing } from '../theme';

/** Keeps the eyebrow's line, so that the title does not move when the screen replaces it. */
const BLANK_EYEBROW = '\u00a0';

interface DeferredTabProps {
  title: string;
  children: ReactNode;
}

/** Answers the first tap on a tab with its title, and mounts the screen after that frame. */
export function DeferredTab({ title, children }: DeferredTabProps): ReactElement {
  const fallback = (
    <Screen>
      <View style={styles.header}>
        <PageHeader eyebrow={BLANK_EYEBROW} title={title} />
      </View>
    </Screen>
  );
  return <Deferred fallback={fallback}>{children}</Deferred>;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.screen } });
