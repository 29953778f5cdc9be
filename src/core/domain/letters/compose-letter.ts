import { formatCount } from '../format';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../local-date';
import { getDayIndex, selectVariant, type Variants } from '../variants';
import type { LetterText } from './letter';
import { getWeekEnd } from './letter-weeks';
import * as petLines from './pet-lines';
import * as weekLines from './week-lines';
import type { WeekSummary } from './week-summary';

const MAX_SENTENCES_PER_PARAGRAPH = 3;

type Sentence = string | undefined;

/** Consecutive weeks take consecutive variants, so a line returns only after all the others. */
export function selectWeekVariant<T>(variants: Variants<T>, weekStart: LocalDate): T {
  return selectVariant(variants, Math.floor(getDayIndex(weekStart) / DAYS_PER_WEEK));
}

function describeOccasion({ occasion, weekStart }: WeekSummary): Sentence {
  return occasion && selectWeekVariant(weekLines.OCCASION_LINES[occasion], weekStart);
}

function describeCount({ stats, occasion, weekStart }: WeekSummary): Sentence {
  if (stats.completed === 0) {
    return occasion ? undefined : selectWeekVariant(weekLines.QUIET_OPENING_LINES, weekStart);
  }
  if (stats.completed === 1) return selectWeekVariant(weekLines.SINGLE_COUNT_LINES, weekStart);
  return selectWeekVariant(weekLines.COUNT_LINES, weekStart)(formatCount(stats.completed, 'thing'));
}

function describeDays(summary: WeekSummary): Sentence {
  const { stats, topDays, topDayCompletionCount, activeDayCount, weekStart } = summary;
  const [firstDay, secondDay] = topDays;
  if (firstDay === undefined) return selectWeekVariant(weekLines.QUIET_LINES, weekStart);
  if (stats.completed === 1) {
    return selectWeekVariant(weekLines.SINGLE_DAY_LINES, weekStart)(firstDay);
  }
  if (activeDayCount === 1) return selectWeekVariant(weekLines.ONE_DAY_LINES, weekStart)(firstDay);
  if (secondDay === undefined) {
    return selectWeekVariant(weekLines.BEST_DAY_LINES, weekStart)(firstDay, topDayCompletionCount);
  }
  if (topDays.length > 2) return selectWeekVariant(weekLines.SPREAD_LINES, weekStart);
  return selectWeekVariant(weekLines.TIED_DAY_LINES, weekStart)(firstDay, secondDay);
}

function describeDayPart({ dayPart, weekStart }: WeekSummary): Sentence {
  return dayPart && selectWeekVariant(weekLines.DAY_PART_LINES[dayPart], weekStart);
}

function describeFeaturedTask({ featuredTask, stats, weekStart }: WeekSummary): Sentence {
  if (!featuredTask) return undefined;
  const { title, day, isBiggest } = featuredTask;
  if (stats.completed === 1) return selectWeekVariant(weekLines.ONLY_TASK_LINES, weekStart)(title);
  const lines = isBiggest ? weekLines.BIGGEST_TASK_LINES : weekLines.FAVORITE_TASK_LINES;
  return selectWeekVariant(lines, weekStart)(title, day);
}

function describeRepeatedTask({ repeatedTask, weekStart }: WeekSummary): Sentence {
  if (!repeatedTask) return undefined;
  const times = repeatedTask.count === 2 ? 'twice' : formatCount(repeatedTask.count, 'time');
  return selectWeekVariant(weekLines.REPEATED_TASK_LINES, weekStart)(repeatedTask.title, times);
}

function formatJournalCount({ completed, journalCount }: WeekSummary['stats']): string {
  if (journalCount === 1) return 'a moment';
  return completed === 0 ? 'some moments' : formatCount(journalCount, 'moment');
}

function describeJournal({ stats, hasJournalPhoto, weekStart }: WeekSummary): Sentence {
  if (stats.journalCount === 0) return undefined;
  const lines = hasJournalPhoto ? weekLines.JOURNAL_PHOTO_LINES : weekLines.JOURNAL_LINES;
  return selectWeekVariant(lines, weekStart)(formatJournalCount(stats));
}

function describePetting({ isPetted, weekStart }: WeekSummary): Sentence {
  return isPetted ? selectWeekVariant(weekLines.PETTING_LINES, weekStart) : undefined;
}

function selectWish(weekStart: LocalDate): string {
  const hasNewYearsDay = addDays(weekStart, -1).slice(0, 4) !== getWeekEnd(weekStart).slice(0, 4);
  return selectWeekVariant(
    hasNewYearsDay ? petLines.NEW_YEAR_WISH_LINES : petLines.WISH_LINES,
    weekStart,
  );
}

/** `sentences` are in order of importance. Those beyond the limit are left out. */
function joinSentences(sentences: Sentence[]): string {
  return sentences.filter(Boolean).slice(0, MAX_SENTENCES_PER_PARAGRAPH).join(' ');
}

/** The same summary always gives the same text. */
export function composeLetterText(summary: WeekSummary): LetterText {
  const { weekStart } = summary;
  const overview = [describeOccasion, describeCount, describeDays, describeDayPart];
  const details = [describeFeaturedTask, describeRepeatedTask, describeJournal, describePetting];
  const paragraphs = [
    overview.map((describe) => describe(summary)),
    details.map((describe) => describe(summary)),
    [selectWeekVariant(petLines.NEWS_LINES, weekStart), selectWish(weekStart)],
  ];
  return {
    greeting: selectWeekVariant(petLines.GREETING_LINES, weekStart),
    paragraphs: paragraphs.map(joinSentences).filter(Boolean),
    signOff: selectWeekVariant(petLines.SIGN_OFF_LINES, weekStart),
  };
}
