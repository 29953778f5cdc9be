import { casual as chrono } from 'chrono-node/en';
import {
  addDays,
  DAYS_PER_WEEK,
  getHour,
  getMinute,
  localDateSchema,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from './local-date';
import { toUtcTimestamp } from './moment';
import { findScheduleGroups, type PhraseGroup, type PhraseKind } from './quick-add-phrases';
import { parseRepeatPhrase } from './quick-add-repeat';
import { getFirstOccurrence, resolveRuleDefaults, type RepeatRule } from './recurrence';
import { MAX_TITLE_LENGTH } from './task';

export interface QuickAddResult {
  title: string;
  dueDate?: LocalDate;
  dueTime?: LocalTime;
  repeatRule?: RepeatRule;
}
type Schedule = Omit<QuickAddResult, 'title'>;
type PhraseTexts = Partial<Record<PhraseKind, string>>;

interface Reference {
  today: LocalDate;
  currentTime: LocalTime;
}

/** Longer text cannot yield a valid title, so it is not searched. */
const MAX_PARSED_LENGTH = MAX_TITLE_LENGTH * 4;
/** With no am or pm, an hour below this one is read as afternoon. */
const EARLIEST_MORNING_HOUR = 7;
/** With "night" and no am or pm, 12 and an hour below this one are after midnight. */
const NIGHT_END_HOUR = 5;

interface ChronoValue {
  date: LocalDate;
  time: LocalTime;
  hasTime: boolean;
  isWeekdayOnly: boolean;
}

/** Resolves one phrase in UTC, so the process time zone has no effect. */
function parseWithChrono(
  phrase: string,
  date: LocalDate,
  time: LocalTime,
): ChronoValue | undefined {
  const reference = { instant: new Date(toUtcTimestamp(date, time)), timezone: 0 };
  const [result] = chrono.parse(phrase, reference, { forwardDate: true });
  if (!result) return undefined;
  const { start } = result;
  const [month, day] = [start.get('month'), start.get('day')].map((value) =>
    String(value).padStart(2, '0'),
  );
  return {
    date: `${start.get('year')}-${month}-${day}`,
    time: toLocalTime(start.get('hour') ?? 0, start.get('minute') ?? 0),
    hasTime: start.isCertain('hour'),
    isWeekdayOnly: start.isCertain('weekday') && !start.isCertain('day'),
  };
}

function parseTimePhrase(
  { time = '', date = '', repeat = '' }: PhraseTexts,
  reference: Reference,
): LocalTime | undefined {
  const value = parseWithChrono(`at ${time}`, reference.today, '00:00');
  if (!value?.hasTime) return undefined;
  const hour = getHour(value.time);
  if (hour > 12 || /^0|[ap]\.?m/.test(time)) return value.time;
  // "Tonight at 12" and "Friday night at 1" fall on the day after the one that they name.
  if (/night/.test(date + repeat) && hour % 12 < NIGHT_END_HOUR) return undefined;
  if (hour === 12) return value.time;

  const afternoonTime = toLocalTime(hour + 12, getMinute(value.time));
  if (/morning/.test(date + repeat)) return value.time;
  if (/afternoon|evening|night/.test(date + repeat) || hour < EARLIEST_MORNING_HOUR)
    return afternoonTime;
  const isToday = date === 'today' || date + repeat === '';
  const isAfternoonNext =
    value.time <= reference.currentTime && reference.currentTime < afternoonTime;
  return isToday && isAfternoonNext ? afternoonTime : value.time;
}

/** `earliestDate` is tomorrow if `dueTime` has already passed today. */
function parseDatePhrase(
  phrase: string,
  earliestDate: LocalDate,
  reference: Reference,
): Schedule | undefined {
  if (phrase.endsWith('day after tomorrow')) return { dueDate: addDays(reference.today, 2) };
  if (/^the \w+$/.test(phrase)) {
    const rule = parseRepeatPhrase(phrase);
    return rule && { dueDate: getFirstOccurrence(rule, earliestDate) };
  }
  // Only an offset is counted from the current time. From midnight, today is still ahead.
  const isOffset = phrase.startsWith('in ');
  const value = parseWithChrono(
    phrase,
    reference.today,
    isOffset ? reference.currentTime : '00:00',
  );
  if (!value || value.date < reference.today || !localDateSchema.safeParse(value.date).success)
    return undefined;
  if (value.isWeekdayOnly && value.date < earliestDate)
    return { dueDate: addDays(value.date, DAYS_PER_WEEK) };
  return isOffset && value.hasTime
    ? { dueDate: value.date, dueTime: value.time }
    : { dueDate: value.date };
}

/** Undefined if any phrase is invalid, such as "February 30" or "every 900 days". */
function parseSchedule(phrases: PhraseTexts, reference: Reference): Schedule | undefined {
  const dueTime = phrases.time && parseTimePhrase(phrases, reference);
  const hasTimePassed = dueTime !== undefined && dueTime <= reference.currentTime;
  const earliestDate = hasTimePassed ? addDays(reference.today, 1) : reference.today;
  const date = phrases.date
    ? parseDatePhrase(phrases.date, earliestDate, reference)
    : { dueDate: earliestDate };
  const rule = phrases.repeat ? parseRepeatPhrase(phrases.repeat) : undefined;
  if (!date?.dueDate || (phrases.time && !dueTime) || (phrases.repeat && !rule)) return undefined;

  const schedule = dueTime ? { ...date, dueTime } : date;
  if (!rule) return schedule;
  const dueDate = getFirstOccurrence(rule, date.dueDate);
  return { ...schedule, dueDate, repeatRule: resolveRuleDefaults(rule, dueDate) };
}

function removeGroups(text: string, groups: PhraseGroup[]): string {
  const title = groups.reduceRight(
    (rest, { start, end }) => rest.slice(0, start).replace(/,? $/, '') + rest.slice(end),
    text,
  );
  return title.replace(/^[\s,:;.!?]+|[\s,:;–—-]+$/g, '');
}

/** Splits one typed line into a title and a schedule. When in doubt, the whole line is the title. */
export function parseQuickAdd(
  text: string,
  today: LocalDate,
  currentTime: LocalTime,
): QuickAddResult {
  const unparsed = { title: text.trim() };
  if (unparsed.title.length > MAX_PARSED_LENGTH) return unparsed;

  const line = unparsed.title.replace(/\s+/g, ' ');
  const groups = findScheduleGroups(line);
  const phrases = groups.flatMap((group) => group.phrases);
  const phraseTexts: PhraseTexts = Object.fromEntries(
    phrases.map((phrase) => [phrase.kind, phrase.text]),
  );
  const hasConflict = Object.keys(phraseTexts).length < phrases.length;
  const title = removeGroups(line, groups);
  const hasUnsupportedRepeat = /\bevery\b/i.test(title);
  if (phrases.length === 0 || hasConflict || hasUnsupportedRepeat || title === '') return unparsed;

  const schedule = parseSchedule(phraseTexts, { today, currentTime });
  return schedule ? { title, ...schedule } : unparsed;
}
