import { buildCompletion } from '@test/builders';
import {
  getFlowerBox,
  placeFlowers,
  selectFlowers,
  type Flower,
  type PlacedFlower,
} from './flowers';

function buildFlowers(...ids: (string | number)[]): Flower[] {
  return ids.map((id) => ({ id: String(id), effort: 'small' }));
}

function formatPlacements(flowers: PlacedFlower[]): string[] {
  return flowers.map(({ id, slotIndex, status }) => `${id} ${slotIndex} ${status}`);
}

describe('selectFlowers', () => {
  it('has one flower for each Completion of the date, with its effort', () => {
    const completions = [
      buildCompletion('2027-01-10 23:59', { id: 'a' }),
      buildCompletion('2027-01-11 00:00', { id: 'b', effortPoints: 1 }),
      buildCompletion('2027-01-11 09:00', { id: 'c', effortPoints: 5 }),
    ];
    expect(selectFlowers(completions, '2027-01-11')).toEqual([
      { id: 'b', effort: 'tiny' },
      { id: 'c', effort: 'large' },
    ]);
  });
});

describe('getFlowerBox', () => {
  it('is taller for more effort', () => {
    const efforts = ['tiny', 'small', 'medium', 'large'] as const;
    expect(efforts.map((effort) => getFlowerBox(effort, 1)[3])).toEqual([29, 37, 46, 58]);
  });
});

describe('placeFlowers', () => {
  it('animates only the flower that is new', () => {
    const placed = placeFlowers(buildFlowers('a', 'b'), placeFlowers(buildFlowers('a')));
    expect(formatPlacements(placed)).toEqual(['a 0 initial', 'b 1 added']);
  });

  it('moves no flower when an earlier one is removed', () => {
    const placed = placeFlowers(buildFlowers('b'), placeFlowers(buildFlowers('a', 'b')));
    expect(formatPlacements(placed)).toEqual(['b 1 initial', 'a 0 removed']);
  });

  it('reuses the slot of a removed flower', () => {
    const previous = placeFlowers(buildFlowers('b'), placeFlowers(buildFlowers('a', 'b')));
    expect(formatPlacements(placeFlowers(buildFlowers('b', 'c'), previous))).toEqual([
      'b 1 initial',
      'c 0 added',
    ]);
  });

  it('shows 48 of 200 flowers', () => {
    expect(placeFlowers(buildFlowers(...Array(200).keys()))).toHaveLength(48);
  });

  it('replaces the oldest flower when every slot is used', () => {
    const previous = placeFlowers(buildFlowers(...Array(48).keys()));
    const placed = placeFlowers(buildFlowers(...Array(49).keys()), previous);
    expect(formatPlacements(placed).slice(-2)).toEqual(['0 0 removed', '48 0 added']);
  });
});
