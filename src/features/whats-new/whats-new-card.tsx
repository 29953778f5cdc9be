import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectUnseenChanges } from '@/core/domain/release-notes';
import { updateSettings } from '@/core/store/settings-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { IconButton } from '@/ui/components/icon-button';
import { FadeIn } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';
import { RELEASES } from './releases';

const ICON_SIZE = 20;

/** Renders nothing unless the app was updated since the card was last dismissed. */
export function WhatsNewCard(): ReactElement | null {
  const styles = useStyles();
  const store = useAppStore();
  const { version } = store.services.buildConfig;
  const lastSeenVersion = useAppState((state) => state.data.settings.lastSeenVersion);
  const changes = selectUnseenChanges(RELEASES, lastSeenVersion, version);
  if (changes.length === 0) return null;
  return (
    <FadeIn style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Sparkles} size={ICON_SIZE} color="accent" />
        <AppText role="heading" variant="button" style={styles.text}>
          What’s new in {version}
        </AppText>
        <IconButton
          icon={X}
          label="Dismiss What’s new"
          isPlain
          onPress={() => updateSettings(store, { lastSeenVersion: version })}
        />
      </View>
      {changes.map((change) => (
        <View key={change} style={styles.change}>
          <AppText aria-hidden variant="caption" color="accent" isCentered style={styles.bullet}>
            •
          </AppText>
          <AppText variant="caption" style={styles.text}>
            {change}
          </AppText>
        </View>
      ))}
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.xxs,
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
    gap: 2,
    borderRadius: radius.card,
    backgroundColor: colors.accentContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  change: { paddingRight: spacing.sm, flexDirection: 'row', gap: spacing.sm },
  bullet: { width: ICON_SIZE },
  text: { flex: 1 },
}));
