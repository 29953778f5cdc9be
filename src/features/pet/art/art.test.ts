import fc from 'fast-check';
import { flattenLayer } from './layer';
import { SUNGLASSES } from './head-drawings';
import { PET_LAYER } from './pet-layers';
import { getRestPose, getTempo } from './pose';
import { getDayPeriod } from './scene-layers';

describe('getRestPose', () => {
  it('lifts the ears after a tiny task at every score', () => {
    fc.assert(
      fc.property(fc.integer({ min: 25, max: 97 }), (score) => {
        expect(getRestPose('calm', score + 3).earAngle).toBeGreaterThan(
          getRestPose('calm', score).earAngle,
        );
      }),
    );
  });

  it('has no step between calm and happy', () => {
    expect(getRestPose('calm', 60)).toEqual(getRestPose('happy', 60));
  });

  it.each(['away', 'sleeping'] as const)('ignores the score while %s', (mood) => {
    expect(getRestPose(mood, 32)).toEqual(getRestPose(mood, 100));
  });

  it('clamps a score below the floor', () => {
    expect(getRestPose('droopy', 0).earAngle).toBe(-40);
  });
});

describe('getTempo', () => {
  it.each([
    [25, 0.6],
    [50, 1],
    [100, 2.2],
  ])('at score %d is %d', (score, expected) => {
    expect(getTempo('calm', score)).toBeCloseTo(expected);
  });
});

describe('flattenLayer', () => {
  it.each([
    ['away', true],
    ['happy', false],
  ] as const)('for %s includes the sunglasses: %s', (mood, expected) => {
    const paths = flattenLayer(PET_LAYER, getRestPose(mood)).map(({ d }) => d);
    expect(paths.includes(SUNGLASSES.shapes[0].d)).toBe(expected);
  });

  it('applies a binding about the pivot', () => {
    const layer = {
      drawing: { box: [0, 0, 1, 1], shapes: [{ d: 'M0 0' }] },
      pivot: [10, 20],
      bindings: { angle: 'earAngle' },
    } as const;
    expect(flattenLayer(layer, getRestPose('calm', 50))[0].transform).toBe(
      'translate(10 20) rotate(-7) scale(1 1) translate(-10 -20)',
    );
  });
});

describe('getDayPeriod', () => {
  it.each([
    ['04:59', 'night'],
    ['05:00', 'dawn'],
    ['07:59', 'dawn'],
    ['08:00', 'day'],
    ['16:59', 'day'],
    ['17:00', 'dusk'],
    ['19:59', 'dusk'],
    ['20:00', 'night'],
  ])('%s is %s', (time, expected) => {
    expect(getDayPeriod(time)).toBe(expected);
  });
});
