import type { AppData } from '../app-data';
import type { Moment } from '../moment';
import { composeLetterText } from './compose-letter';
import { joinLetterBody, type WeeklyLetter } from './letter';
import { getLatestFinishedWeek, getLetterPeriod, listUnwrittenWeeks } from './letter-weeks';
import { collectWeekRecords, hasActivity, type WeekRecords } from './week-records';
import { summarizeWeek } from './week-summary';

/** The latest finished week and the earlier ones with activity, less those with a letter. */
export function listDueWeeks(data: AppData, moment: Moment): WeekRecords[] {
  // A letter is never rewritten, so it waits while its records may still be recovered.
  if (data.storageProblems.length > 0) return [];
  const lastWeek = getLatestFinishedWeek(data, moment);
  const periods = listUnwrittenWeeks(data, lastWeek, moment.timeZone).map((weekStart) =>
    getLetterPeriod(data, weekStart, moment.timeZone),
  );
  if (periods.length === 0) return [];
  return collectWeekRecords(data, periods).filter(
    (week) => week.weekStart === lastWeek || hasActivity(week),
  );
}

/** Adds an unread letter for each due week. Returns `data` itself if none is due. */
export function applyDueLetters(data: AppData, moment: Moment): AppData {
  const weeks = listDueWeeks(data, moment);
  if (weeks.length === 0) return data;
  const tasksById = new Map(data.tasks.map((task) => [task.id, task]));
  const newLetters = weeks.map((week): WeeklyLetter => {
    const summary = summarizeWeek(data, week, tasksById);
    return {
      id: week.weekStart,
      weekStart: week.weekStart,
      body: joinLetterBody(composeLetterText(summary)),
      signature: data.pet.name,
      stats: summary.stats,
      coveredUntil: week.end,
      read: false,
      createdAt: moment.now,
    };
  });
  return { ...data, letters: [...data.letters, ...newLetters] };
}
