import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMoodBand, type Mood } from '@/core/domain/mood';
import { EFFORTS } from '@/core/domain/task';
import { selectVariant } from '@/core/domain/variants';
import { PetScene, type PetReaction } from '@/features/pet';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';

const SCORES = [25, 32, 42, 50, 59, 72, 84, 100];
const FORCED_MOODS = ['away', 'sleeping'] as const;
const TIMES = ['06:00', '12:00', '18:00', '22:00'];
const FLOWER_COUNTS = [0, 3, 12, 40, 200];
const OTHER_REACTION_KINDS = ['undo', 'greeting'] as const;

interface OptionChipsProps<T> {
  name: string;
  options: readonly T[];
  value: T | undefined;
  onSelect: (option: T) => void;
}

function OptionChips<T extends string | number>({
  name,
  options,
  value,
  onSelect,
}: OptionChipsProps<T>): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={option}
      label={`${name} ${option}`}
      isSelected={option === value}
      onPress={() => onSelect(option)}
    />
  ));
}

function PetPreview({ createId }: { createId: () => string }): ReactElement {
  const [score, setScore] = useState(50);
  const [forcedMood, setForcedMood] = useState<Mood>();
  const [time, setTime] = useState('12:00');
  const [flowerCount, setFlowerCount] = useState(3);
  const [reaction, setReaction] = useState<PetReaction>();
  const flowers = useMemo(
    () =>
      Array.from({ length: flowerCount }, (_, index) => ({
        id: String(index),
        effort: selectVariant(EFFORTS, index + 1),
      })),
    [flowerCount],
  );
  return (
    <>
      <View testID="pet-preview" style={styles.scene}>
        <PetScene
          backdrop={forcedMood === 'away' ? 'beach' : 'meadow'}
          mood={forcedMood ?? getMoodBand(score)}
          score={score}
          time={time}
          flowers={flowers}
          reaction={reaction}
          onPress={() => setReaction({ id: createId(), kind: 'petting' })}
        />
      </View>
      {EFFORTS.map((effort) => (
        <Chip
          key={effort}
          label={`Play ${effort}`}
          onPress={() => setReaction({ id: createId(), kind: 'completion', effort })}
        />
      ))}
      {OTHER_REACTION_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={`Play ${kind}`}
          onPress={() => setReaction({ id: createId(), kind })}
        />
      ))}
      <OptionChips name="Score" options={SCORES} value={score} onSelect={setScore} />
      <OptionChips
        name="Mood"
        options={FORCED_MOODS}
        value={forcedMood}
        onSelect={(mood) => setForcedMood(mood === forcedMood ? undefined : mood)}
      />
      <OptionChips name="Sky" options={TIMES} value={time} onSelect={setTime} />
      <OptionChips
        name="Flowers"
        options={FLOWER_COUNTS}
        value={flowerCount}
        onSelect={setFlowerCount}
      />
    </>
  );
}

/** Shows any pose, sky and reaction without changing the app's data. */
export function PetSection({ services }: SectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PanelSection title="Pet">
      <Chip
        role="checkbox"
        label="Pet preview"
        isSelected={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <PetPreview createId={services.createId} />}
    </PanelSection>
  );
}

const styles = StyleSheet.create({ scene: { width: '100%' } });
