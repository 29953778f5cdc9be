import { DAYS_PER_WEEK } from './local-date';
import { WEEKDAY_PATTERN } from './quick-add-phrases';
import { repeatRuleSchema, type RepeatRule } from './recurrence';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY_REGEX = new RegExp(`\\b${WEEKDAY_PATTERN}s?\\b`, 'g');

function readRule(phrase: string): RepeatRule {
  const weekdays = (phrase.match(WEEKDAY_REGEX) ?? []).map((name) =>
    WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)),
  );
  if (weekdays.length > 0) return { kind: 'weekly', weekdays: [...new Set(weekdays)].sort() };

  const [, dayOfMonth] = /(\d+)(?:st|nd|rd|th)/.exec(phrase) ?? [];
  if (dayOfMonth) return { kind: 'monthly', dayOfMonth: Number(dayOfMonth) };

  const [, count, unit] = /(other|\d+) (day|week)/.exec(phrase) ?? [];
  if (count) {
    const interval =
      (count === 'other' ? 2 : Number(count)) * (unit === 'week' ? DAYS_PER_WEEK : 1);
    return { kind: 'everyN', interval };
  }

  if (phrase.includes('weekday')) return { kind: 'weekdays' };
  if (phrase.includes('weekend')) return { kind: 'weekly', weekdays: [0, 6] };
  if (phrase.includes('week')) return { kind: 'weekly' };
  return { kind: phrase.includes('month') ? 'monthly' : 'daily' };
}

/** Reads a `repeat` phrase. Undefined if a number in it is out of range. */
export function parseRepeatPhrase(phrase: string): RepeatRule | undefined {
  return repeatRuleSchema.safeParse(readRule(phrase)).data;
}
