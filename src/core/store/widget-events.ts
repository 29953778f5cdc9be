import { hasAccess } from '@/core/domain/access';
import type { AppData } from '@/core/domain/app-data';
import { isMembershipLost } from '@/core/domain/entitlement';
import { createMoment } from '@/core/domain/moment';
import { findRecord } from '@/core/domain/records';
import { hasProblem } from '@/core/domain/storage-problem';
import {
  getGeneration,
  widgetEventSchema,
  type WidgetEvent,
} from '@/core/domain/widget/widget-event';
import { recordHandledEvents } from '@/core/domain/widget/widget-state';
import { parseJson } from '@/core/storage/read-collection';
import type { AppStore } from './app-store';
import { recordPetting } from './pet-actions';
import { completeTask } from './task-actions';
import { updateDataWithoutActivity } from './update-data';

export interface ParsedEventFile {
  name: string;
  /** Absent if the file does not hold a valid event. */
  event?: WidgetEvent;
}

export function parseEvent(text: string): WidgetEvent | undefined {
  return widgetEventSchema.safeParse(parseJson(text)).data;
}

export function readWidgetEventFiles(store: AppStore): ParsedEventFile[] {
  return store.services.widgetStore
    .readEventFiles()
    .map(({ name, text }) => ({ name, event: parseEvent(text) }));
}

/** Whether `event` needs stored data that did not load, and can still be recovered. */
function isAwaitingRecovery(data: AppData, { at, generation, taskId }: WidgetEvent): boolean {
  const problems = data.storageProblems;
  if (generation !== getGeneration(data)) return hasProblem(problems, 'settings');
  if (!hasAccess(data, at)) return isMembershipLost(data);
  return hasProblem(problems, 'tasks') && taskId !== undefined && !findRecord(data.tasks, taskId);
}

function applyEvent(store: AppStore, event: WidgetEvent): void {
  const { data } = store.getState();
  // Access is checked here because a refusal inside `completeTask` opens the Paywall.
  if (event.generation !== getGeneration(data) || !hasAccess(data, event.at)) return;

  const { taskId, occurrenceDate } = event;
  const moment = createMoment(event.at, event.timeZone);
  if (event.type === 'petting') recordPetting(store, 'widget', moment);
  else if (taskId) completeTask(store, { taskId, occurrenceDate, via: 'widget', moment });

  // An event older than the last update has moved these back, and that decay would count twice.
  if (event.at < data.pet.lastUpdated) {
    const { lastUpdated, lastActiveAt } = data.pet;
    updateDataWithoutActivity(store, (current) => ({
      ...current,
      pet: { ...current.pet, lastUpdated, lastActiveAt },
    }));
  }
}

/**
 * Applies each new event at its own timestamp, oldest first. The effects and the handled IDs change
 * in one synchronous run, so they are saved together or not at all. Call `refreshTime` after it.
 */
export function applyPendingWidgetEvents(store: AppStore): void {
  const { data } = store.getState();
  const events = readWidgetEventFiles(store)
    .flatMap(({ event }) => event ?? [])
    .sort((first, second) => first.at - second.at);
  const handledIds = new Set(data.widgetState.handledEventIds);
  const previousCount = handledIds.size;
  for (const event of events) {
    if (handledIds.has(event.id) || isAwaitingRecovery(data, event)) continue;
    applyEvent(store, event);
    handledIds.add(event.id);
  }
  if (handledIds.size === previousCount) return;
  const eventIds = events.map(({ id }) => id).filter((id) => handledIds.has(id));
  const widgetState = recordHandledEvents(data.widgetState, eventIds);
  updateDataWithoutActivity(store, (current) => ({ ...current, widgetState }));
}
