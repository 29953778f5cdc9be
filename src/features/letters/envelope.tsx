import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { splitLetterBody, type WeeklyLetter } from '@/core/domain/letters/letter';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { Icon } from '@/ui/components/icon';
import { PressableScale } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { useStationeryPalette } from './palette';
import { AirmailEdge, OpenEnvelope, WaxSeal } from './stationery';
import { formatWeekRange } from './week-range';

const FLAP_HEIGHT = 84;
const SEAL_SIZE = 56;

function SealedCard({ title }: { title: string }): ReactElement {
  const { envelope, flap, fold } = useStationeryPalette();
  return (
    <Card style={{ backgroundColor: envelope, borderColor: fold }}>
      <Svg
        aria-hidden
        width="100%"
        height={FLAP_HEIGHT}
        viewBox="0 0 350 84"
        preserveAspectRatio="none"
      >
        <Path d="M-2-2V8l163 71q14 6 28 0L352 8V-2z" fill={flap} stroke={fold} strokeWidth={1.5} />
      </Svg>
      <View style={styles.address}>
        <WaxSeal size={SEAL_SIZE} />
        <AppText variant="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText variant="eyebrow" color="accent" isCentered>
          New · Tap to open
        </AppText>
      </View>
      <AirmailEdge />
    </Card>
  );
}

function OpenedCard({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Card isPadded style={styles.opened}>
      <OpenEnvelope size={52} />
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {splitLetterBody(body).paragraphs.at(0)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="controlBorder" />
    </Card>
  );
}

/** One letter in the archive: sealed while unread, then opened with its first lines showing. */
export const Envelope = memo(function Envelope({ letter }: { letter: WeeklyLetter }) {
  const locale = useAppState((state) => state.locale);
  const title = formatWeekRange(letter.weekStart, locale);
  return (
    <PressableScale
      aria-label={`${letter.read ? 'Letter' : 'New letter'}, ${title}`}
      onPress={() => router.navigate({ pathname: '/letters/[id]', params: { id: letter.id } })}
      style={styles.envelope}
    >
      {letter.read ? <OpenedCard title={title} body={letter.body} /> : <SealedCard title={title} />}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  envelope: { marginBottom: spacing.sm },
  address: {
    marginTop: -SEAL_SIZE / 2 - spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
    alignItems: 'center',
    gap: spacing.xxs,
  },
  title: { marginTop: spacing.xxs },
  opened: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
