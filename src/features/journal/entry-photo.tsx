import { Image } from 'expo-image';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { PressableScale } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';
import { usePhotoSource } from './use-photo-source';

/** A rounded photo that opens full screen, or a note if its file cannot be shown. */
export function EntryPhoto({ fileName, label }: { fileName: string; label: string }): ReactElement {
  const styles = useStyles();
  const { uri, reportLoadError } = usePhotoSource(fileName);
  if (!uri) {
    return (
      <View style={styles.unavailable}>
        <Icon icon={ImageOff} size={18} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          This photo isn’t on this phone.
        </AppText>
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint="Opens the photo full screen"
      onPress={() => router.navigate({ pathname: '/photo', params: { fileName } })}
      style={styles.frame}
    >
      <Image
        accessibilityLabel=""
        source={uri}
        recyclingKey={fileName}
        cachePolicy="memory"
        onError={reportLoadError}
        style={StyleSheet.absoluteFill}
      />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    aspectRatio: 16 / 10,
    borderRadius: radius.control,
    backgroundColor: colors.inputBackground,
    overflow: 'hidden',
  },
  unavailable: {
    padding: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.inputBackground,
  },
  note: { flex: 1 },
}));
