import type { Pose } from '../art/pose';

export interface PoseStep {
  durationMs: number;
  pose: Pose;
}

export interface Timeline {
  startPose: Pose;
  steps: readonly PoseStep[];
}

function blendPoses(from: Pose, to: Pose, progress: number): Pose {
  'worklet';
  const start: Record<string, number> = from;
  const easedProgress = (1 - Math.cos(Math.PI * progress)) / 2;
  const changes: Record<string, number> = {};
  for (const [key, endValue] of Object.entries(to)) {
    const startValue = start[key] ?? endValue;
    changes[key] = startValue + (endValue - startValue) * easedProgress;
  }
  return Object.assign({}, to, changes);
}

/** The pose at `elapsedMs`. Each step eases in and out, and the last pose is held. */
export function sampleTimeline({ startPose, steps }: Timeline, elapsedMs: number): Pose {
  'worklet';
  let previousPose = startPose;
  let remainingMs = elapsedMs;
  for (const { durationMs, pose } of steps) {
    if (remainingMs < durationMs) return blendPoses(previousPose, pose, remainingMs / durationMs);
    remainingMs -= durationMs;
    previousPose = pose;
  }
  return previousPose;
}

export function getTotalDurationMs(steps: readonly PoseStep[]): number {
  return steps.reduce((totalMs, step) => totalMs + step.durationMs, 0);
}
