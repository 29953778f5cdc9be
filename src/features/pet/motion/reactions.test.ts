import { EFFORTS } from '@/core/domain/task';
import { getRestPose } from '../art/pose';
import { buildPoseSteps, selectClip, type PetReaction } from './reactions';
import { sampleTimeline } from './timeline';

const REST_POSE = getRestPose('calm');
const PETTING: PetReaction = { id: 'a', kind: 'petting' };
const LARGE_COMPLETION: PetReaction = { id: 'a', kind: 'completion', effort: 'large' };

function buildSteps(reaction: PetReaction, isMotionReduced = false) {
  return buildPoseSteps(selectClip(reaction, 'calm', 0), REST_POSE, isMotionReduced);
}

describe('reactions', () => {
  it('jumps higher for more effort', () => {
    const heights = EFFORTS.map((effort) =>
      Math.max(
        ...buildSteps({ id: 'a', kind: 'completion', effort }).map(({ pose }) => -pose.bodyY),
      ),
    );
    expect(heights).toEqual([7, 16, 24, 34]);
  });

  it('ends in the rest pose', () => {
    expect(buildSteps(LARGE_COMPLETION).at(-1)?.pose).toEqual(REST_POSE);
  });

  it('plays five different clips for five pettings', () => {
    expect(new Set([0, 1, 2, 3, 4].map((index) => selectClip(PETTING, 'calm', index))).size).toBe(
      5,
    );
  });

  it('keeps the eyes closed while sleeping', () => {
    expect(selectClip(PETTING, 'sleeping', 2).eyes).toBe('closedEyes');
  });

  it('changes only the eyes and blush under Reduce Motion', () => {
    expect(buildSteps(LARGE_COMPLETION, true)[0].pose).toEqual({
      ...REST_POSE,
      openEyes: 0,
      smilingEyes: 1,
      blush: 0.9,
    });
  });
});

describe('sampleTimeline', () => {
  const timeline = {
    startPose: REST_POSE,
    steps: [
      { durationMs: 100, pose: { ...REST_POSE, bodyY: -20 } },
      { durationMs: 300, pose: { ...REST_POSE, bodyY: -20 } },
      { durationMs: 100, pose: { ...REST_POSE, bodyY: -4 } },
    ],
  };

  it.each([
    [0, 0],
    [50, -10],
    [150, -20],
    [450, -12],
    [9000, -4],
  ])('at %d ms has bodyY %d', (elapsedMs, expected) => {
    expect(sampleTimeline(timeline, elapsedMs).bodyY).toBeCloseTo(expected);
  });
});
