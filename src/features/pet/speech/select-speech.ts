import { MINUTE_MS, type LocalDate } from '@/core/domain/local-date';
import type { Timestamp } from '@/core/domain/moment';
import type { Mood } from '@/core/domain/mood';
import type { PetReturn } from '@/core/domain/pet';
import type { Task } from '@/core/domain/task';
import { selectOpenTasks } from '@/core/domain/task-selectors';
import { selectVariant, type Variants } from '@/core/domain/variants';
import type { PetEvent } from '@/core/store/app-store';
import type { DayPeriod } from '../art/palette';
import * as reactionLines from './reaction-lines';
import * as stateLines from './state-lines';

const GREETING_DURATION_MS = 10 * MINUTE_MS;
const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];

/**
 * `due`: an open task is due today or earlier. `later`: other open tasks only.
 * `unknown`: the stored tasks did not load whole.
 */
export type ListStatus = 'due' | 'later' | 'empty' | 'unknown';

export interface SpeechState {
  mood: Mood;
  period: DayPeriod;
  listStatus: ListStatus;
  completedCount: number;
  greetingReason?: PetReturn['reason'];
  /** An event that has just happened. */
  event?: PetEvent;
}

export function getListStatus(tasks: readonly Task[], today: LocalDate): ListStatus {
  const openTasks = selectOpenTasks(tasks);
  if (openTasks.some(({ dueDate }) => dueDate !== undefined && dueDate <= today)) return 'due';
  return openTasks.length > 0 ? 'later' : 'empty';
}

/** `lastReturn` while its greeting is current, and otherwise undefined. */
export function getActiveReturn(
  lastReturn: PetReturn | undefined,
  now: Timestamp,
): PetReturn | undefined {
  if (lastReturn?.greetedAt === undefined) return undefined;
  const elapsedMs = now - lastReturn.greetedAt;
  return elapsedMs >= 0 && elapsedMs < GREETING_DURATION_MS ? lastReturn : undefined;
}

function selectEventLines(event: PetEvent, mood: Mood): Variants<string> {
  if (event.kind === 'completion') return reactionLines.COMPLETION_LINES[event.effort];
  if (event.kind === 'undo') return reactionLines.UNDO_LINES;
  return mood === 'sleeping' ? reactionLines.SLEEPING_PETTING_LINES : reactionLines.PETTING_LINES;
}

function selectLines(state: SpeechState): Variants<string> {
  const { mood, period, listStatus, completedCount, greetingReason, event } = state;
  if (event) return selectEventLines(event, mood);
  if (mood === 'sleeping') return stateLines.SLEEPING_LINES;
  if (mood === 'away') return stateLines.AWAY_LINES;
  if (greetingReason) return reactionLines.GREETING_LINES[greetingReason];
  if (mood === 'droopy') return stateLines.DROOPY_LINES;
  if (listStatus === 'unknown') return stateLines.UNKNOWN_LIST_LINES;
  if (completedCount > 0) {
    return listStatus === 'due' ? stateLines.PROGRESS_LINES[mood] : stateLines.ALL_DONE_LINES;
  }
  if (listStatus === 'due') return stateLines.START_LINES[period];
  return listStatus === 'later' ? stateLines.FREE_DAY_LINES : stateLines.EMPTY_LIST_LINES;
}

/** The line for `state`. Seven consecutive values of `variantIndex` give seven different lines. */
export function selectSpeech(state: SpeechState, variantIndex: number): string {
  const countText = COUNT_WORDS[state.completedCount - 1] ?? String(state.completedCount);
  return selectVariant(selectLines(state), variantIndex).replace('{done}', countText);
}
