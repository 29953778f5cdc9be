import { countDaysBetween, type LocalDate } from './local-date';

/** Alternative wordings or values. There is always at least one. */
export type Variants<T> = readonly [T, ...T[]];

/** Cycles through `variants`, so consecutive values of `index` never repeat within one cycle. */
export function selectVariant<T>(variants: Variants<T>, index: number): T {
  return variants.at(index % variants.length) ?? variants[0];
}

/** An index for `selectVariant` that increases by one each day. */
export function getDayIndex(date: LocalDate): number {
  return countDaysBetween('1970-01-01', date);
}
