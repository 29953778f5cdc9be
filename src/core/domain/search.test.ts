import { buildTask } from '@test/builders';
import fc from 'fast-check';
import { createSearchPredicate, normalizeSearchText } from './search';

describe('normalizeSearchText', () => {
  it.each([
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['Хлеб', 'хлеб'],
    ['Łódź', 'lodz'],
    ['Straße', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['Smørrebrød', 'smorrebrod'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Mom’s', "mom's"],
    ['Mom´s', "mom's"],
  ])('normalizes %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('createSearchPredicate', () => {
  it('matches notes', () => {
    const task = buildTask({ title: 'Groceries', notes: 'Oat milk' });
    expect(createSearchPredicate('MILK')(task)).toBe(true);
  });

  it('matches words in any order', () => {
    expect(createSearchPredicate('dentist  call')(buildTask({ title: 'Call the dentist' }))).toBe(
      true,
    );
  });

  it('requires every word', () => {
    expect(createSearchPredicate('call vet')(buildTask({ title: 'Call the dentist' }))).toBe(false);
  });

  it('treats regular expression syntax as text', () => {
    expect(createSearchPredicate('.*')(buildTask({ title: 'Call the dentist' }))).toBe(false);
  });

  it('finds any task by its own title', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (title) =>
        createSearchPredicate(title)(buildTask({ title })),
      ),
    );
  });
});
