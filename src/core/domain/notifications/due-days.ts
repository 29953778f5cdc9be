import type { LocalDate } from '../local-date';
import { getCurrentOccurrence, getNextOccurrence, type RepeatRule } from '../recurrence';
import type { Task } from '../task';

export interface DueDay {
  date: LocalDate;
  tasks: Task[];
}

/** Tasks with the same due date and repeat rule. `date` is their next occurrence. */
interface Series extends DueDay {
  rule?: RepeatRule;
}

/** Date arithmetic is slow, so it runs once for each series and not once for each task. */
function groupIntoSeries(tasks: Task[]): Series[] {
  const seriesByKey = new Map<string, Series>();
  for (const task of tasks) {
    const { status, dueDate, repeatRule } = task;
    if (status !== 'open' || !dueDate) continue;
    const key = repeatRule ? dueDate + JSON.stringify(repeatRule) : dueDate;
    const series = seriesByKey.get(key);
    if (series) series.tasks.push(task);
    else seriesByKey.set(key, { date: dueDate, rule: repeatRule, tasks: [task] });
  }
  return [...seriesByKey.values()];
}

/** Moves `series` to its next occurrence. The result is empty if it does not repeat. */
function advanceSeries(series: Series): Series[] {
  return series.rule ? [{ ...series, date: getNextOccurrence(series.rule, series.date) }] : [];
}

/** Moves `series` to its first occurrence on or after `date`. The result is empty if it has none. */
function startSeriesAt(series: Series, date: LocalDate): Series[] {
  const current = series.rule
    ? { ...series, date: getCurrentOccurrence(series.rule, series.date, date) }
    : series;
  return current.date >= date ? [current] : advanceSeries(current);
}

/** Yields, in order, each day from `firstDate` to `lastDate` on which an open task occurs. */
export function* generateDueDays(
  tasks: Task[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): Generator<DueDay> {
  let allSeries = groupIntoSeries(tasks).flatMap((series) => startSeriesAt(series, firstDate));
  while (allSeries.length > 0) {
    const { date } = allSeries.reduce((first, next) => (next.date < first.date ? next : first));
    if (date > lastDate) return;
    yield {
      date,
      tasks: allSeries.flatMap((series) => (series.date === date ? series.tasks : [])),
    };
    allSeries = allSeries.flatMap((series) =>
      series.date === date ? advanceSeries(series) : series,
    );
  }
}
