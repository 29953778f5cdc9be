import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { Mood } from '@/core/domain/mood';
import { Deferred } from '@/ui/components/deferred';
import { PET_FRAME } from './art/pet-drawings';
import { MOOD_MARK_LAYERS, PET_LAYER } from './art/pet-layers';
import { getTempo } from './art/pose';
import { LayerView, TempoContext } from './layer-view';
import type { PetReaction } from './motion/reactions';
import { useIsScreenFocused } from './motion/use-is-screen-focused';
import { usePose } from './motion/use-pose';
import { ReactionParticles } from './reaction-particles';

export interface PetProps {
  mood: Mood;
  /** Blends the pose and sets the tempo. Defaults to a typical score for `mood`. */
  score?: number;
  /** The width and height. */
  size: DimensionValue;
  /** Plays on mount and whenever its `id` changes. */
  reaction?: PetReaction;
  /** Animation also stops while the enclosing screen is not focused. */
  isAnimated?: boolean;
}

/**
 * The whole pet. It is decorative, and needs neither the store nor a navigator. Its many layers
 * mount after the screen's first frame.
 */
export function Pet({ mood, score, size, reaction, isAnimated = true }: PetProps): ReactElement {
  const isActive = useIsScreenFocused() && isAnimated;
  const pose = usePose({ mood, score, reaction, isActive });
  const markLayer = MOOD_MARK_LAYERS[mood];
  return (
    <View aria-hidden style={[styles.pet, { width: size, height: size }]}>
      <TempoContext value={isActive ? getTempo(mood, score) : 0}>
        <Deferred>
          <LayerView layer={PET_LAYER} frame={PET_FRAME} pose={pose} />
          {markLayer && <LayerView key={mood} layer={markLayer} frame={PET_FRAME} />}
        </Deferred>
      </TempoContext>
      {reaction && <ReactionParticles key={reaction.id} reaction={reaction} isActive={isActive} />}
    </View>
  );
}

const styles = StyleSheet.create({ pet: { pointerEvents: 'none' } });
