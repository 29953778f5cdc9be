import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/core/store/store-context';
import { useMood } from '@/core/store/use-mood';
import { Pet } from '@/features/pet';
import { EmptyState } from '@/ui/components/empty-state';
import { ScrollContent } from '@/ui/components/scroll-content';
import { selectNextLetterText } from './next-letter-text';
import { OpenEnvelope } from './stationery';

export function EmptyArchive(): ReactElement {
  const petName = useAppState((state) => state.data.pet.name);
  const mood = useMood();
  const nextLetterText = useAppState(selectNextLetterText);
  return (
    <ScrollContent isCentered>
      <EmptyState
        illustration={
          <View>
            <Pet mood={mood} size={200} />
            <View style={styles.envelope}>
              <OpenEnvelope size={76} />
            </View>
          </View>
        }
        title={`${petName} writes every Sunday`}
        message={`A little letter about your week, yours to keep. ${nextLetterText}`}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  envelope: { position: 'absolute', left: -8, bottom: 6, transform: [{ rotate: '-10deg' }] },
});
