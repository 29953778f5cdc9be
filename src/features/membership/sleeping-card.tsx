import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { returnFromVacation } from '@/core/store/vacation-actions';
import { PetCard } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { Notice } from '@/ui/components/notice';
import { spacing } from '@/ui/theme';
import { openPaywall } from './open-paywall';

/** Replaces the pet card on Home while the user has no access. */
export function SleepingCard({ isVisible }: { isVisible?: boolean }): ReactElement {
  const store = useAppStore();
  const isOnVacation = useAppState((state) => state.data.vacation.active);
  return (
    <View style={styles.cards}>
      <PetCard
        isVisible={isVisible}
        subtitle="Your tasks are safe"
        action={<Button isCompact icon={Sun} label="Wake up" onPress={openPaywall} />}
      />
      {isOnVacation ? (
        <Notice
          icon={TreePalm}
          title="Vacation is on"
          message="You can end it without a membership."
        >
          <Button isCompact label="I’m back" onPress={() => returnFromVacation(store)} />
        </Notice>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
