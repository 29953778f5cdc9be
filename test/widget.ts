import type { WidgetEvent } from '@/core/domain/widget/widget-event';
import type { WidgetSnapshot } from '@/core/domain/widget/widget-snapshot';
import { parseSnapshot } from '@/core/store/widget-sync';
import type { FakeServices } from '@dev/fake-services';
import { buildMoment, MONDAY_MORNING, TEST_TIME_ZONE } from './builders';

/** A petting event at the local `dateTime`, for data from `buildData`. */
export function buildWidgetEvent(
  dateTime: string,
  overrides: Partial<WidgetEvent> = {},
): WidgetEvent {
  return {
    id: `event ${dateTime}`,
    type: 'petting',
    at: buildMoment(dateTime).now,
    timeZone: TEST_TIME_ZONE,
    generation: String(MONDAY_MORNING.now),
    ...overrides,
  };
}

export function readPublishedSnapshot(services: FakeServices): WidgetSnapshot | undefined {
  return parseSnapshot(services.widgetStore.readSnapshot());
}

/** Taps the completion button of the row with `title`, if the published snapshot has that row now. */
export function completeOnWidget(services: FakeServices, title: string): WidgetEvent | undefined {
  const at = services.clock.getNow();
  const snapshot = readPublishedSnapshot(services);
  const entry = snapshot?.entries.findLast((item) => item.at <= at);
  const day = snapshot?.days.find(({ date }) => date === entry?.date);
  const task = day?.tasks.find((item) => item.title === title);
  if (!snapshot || !task) return undefined;
  const event: WidgetEvent = {
    id: services.createId(),
    type: 'completion',
    at,
    timeZone: snapshot.timeZone,
    generation: snapshot.generation,
    taskId: task.id,
    occurrenceDate: task.occurrenceDate,
  };
  services.widgetStore.writeEvent(event);
  return event;
}
