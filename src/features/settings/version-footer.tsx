import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { spacing } from '@/ui/theme';

export function VersionFooter(): ReactElement {
  const { version } = useAppStore().services.buildConfig;
  return (
    <View style={styles.footer}>
      <Icon icon={PawPrint} color="controlBorder" />
      <AppText variant="caption" color="textSecondary" isCentered>
        {`Pet Do List, version ${version}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', gap: spacing.xxs } });
