import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoFileNameSchema } from '@/core/domain/journal-entry';
import { NotFoundState } from '@/features/not-found';
import { IconButton } from '@/ui/components/icon-button';
import { Screen } from '@/ui/components/screen';
import { goBack } from '@/ui/navigation/go-back';
import { createStyles, spacing } from '@/ui/theme';
import { usePhotoSource } from './use-photo-source';

const MAX_ZOOM_SCALE = 4;
/** Pulling the unzoomed photo down by this many points closes the screen. */
const DISMISS_DISTANCE = 70;

function closeIfPulledDown({ contentOffset, zoomScale }: NativeScrollEvent): void {
  if (zoomScale <= 1 && contentOffset.y <= -DISMISS_DISTANCE) goBack();
}

function PhotoNotFound(): ReactElement {
  return (
    <Screen>
      <NotFoundState
        title="That photo isn’t here"
        message="It isn’t on this phone. Everything you wrote is still in your journal."
      />
    </Screen>
  );
}

function PhotoViewer({ fileName }: { fileName: string }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const { uri, reportLoadError } = usePhotoSource(fileName);
  if (!uri) return <PhotoNotFound />;
  return (
    <View onAccessibilityEscape={goBack} style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        onScrollEndDrag={(event) => closeIfPulledDown(event.nativeEvent)}
        contentContainerStyle={styles.fill}
      >
        <Image
          accessible
          accessibilityLabel="Journal photo"
          source={uri}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          onError={reportLoadError}
          style={styles.fill}
        />
      </ScrollView>
      <View style={[styles.close, { top }]}>
        <IconButton icon={X} label="Close photo" onPress={goBack} />
      </View>
    </View>
  );
}

export function PhotoScreen(): ReactElement {
  const params = useLocalSearchParams<{ fileName?: string }>();
  const fileName = photoFileNameSchema.safeParse(params.fileName).data;
  return fileName ? <PhotoViewer fileName={fileName} /> : <PhotoNotFound />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  close: { position: 'absolute', right: spacing.screen },
}));
