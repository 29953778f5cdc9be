import { useEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import type { Mood } from '@/core/domain/mood';
import { useIsMotionReduced } from '@/ui/motion';
import { getRestPose, type Pose } from '../art/pose';
import { buildPoseSteps, selectClip, type PetReaction } from './reactions';
import { getTotalDurationMs, sampleTimeline, type PoseStep, type Timeline } from './timeline';

const BLEND_DURATION_MS = 500;

interface PoseInput {
  mood: Mood;
  score: number | undefined;
  reaction: PetReaction | undefined;
  /** While false, the pose changes without animation and reactions are dropped. */
  isActive: boolean;
}

/**
 * The current pose, animated on the UI thread. A new animation starts from the current values.
 * `withSequence` is unsuitable: a step restarts any value whose target equals the previous step's.
 */
export function usePose({ mood, score, reaction, isActive }: PoseInput): DerivedValue<Pose> {
  const isMotionReduced = useIsMotionReduced();
  const timeline = useSharedValue<Timeline>({ startPose: getRestPose(mood, score), steps: [] });
  const elapsedMs = useSharedValue(0);
  const pose = useDerivedValue(() => sampleTimeline(timeline.get(), elapsedMs.get()));
  const previous = useRef<Partial<PoseInput>>({ mood, score });
  const pettingCount = useRef(0);

  useEffect(() => {
    const isNewReaction = reaction && reaction.id !== previous.current.reaction?.id;
    const isNewRestPose = mood !== previous.current.mood || score !== previous.current.score;
    previous.current = { mood, score, reaction };
    if (!isNewReaction && !isNewRestPose) return;

    const restPose = getRestPose(mood, score);
    const canMove = isActive && !isMotionReduced;
    let steps: PoseStep[] = canMove ? [{ durationMs: BLEND_DURATION_MS, pose: restPose }] : [];
    if (isNewReaction && isActive) {
      const clip = selectClip(reaction, mood, pettingCount.current);
      steps = buildPoseSteps(clip, restPose, isMotionReduced);
      if (reaction.kind === 'petting') pettingCount.current += 1;
    }

    const duration = getTotalDurationMs(steps);
    timeline.set({ startPose: canMove ? pose.get() : restPose, steps });
    elapsedMs.set(0);
    // `steps` already respects Reduce Motion, under which Reanimated would skip the fades too.
    const config = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    elapsedMs.set(withTiming(duration, config));
  }, [mood, score, reaction, isActive, isMotionReduced, timeline, elapsedMs, pose]);

  return pose;
}
