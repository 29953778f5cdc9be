import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/core/store/store-context';
import { Pet } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '@/ui/components/floating-add-button';
import { useIllustrationMood } from './use-illustration-mood';

const PET_SIZE = 170;

export function JournalEmptyState({ onWrite }: { onWrite: () => void }): ReactElement {
  const petName = useAppState((state) => state.data.pet.name);
  const mood = useIllustrationMood();
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={<Pet mood={mood} size={PET_SIZE} />}
        title="Jot a small moment."
        message={`A good coffee, a kind word, the light at five. It stays between you and ${petName}.`}
      >
        <Button variant="secondary" icon={PenLine} label="Write the first one" onPress={onWrite} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: FLOATING_BUTTON_CLEARANCE / 2,
  },
});
