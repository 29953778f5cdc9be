import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { createMoment } from '@/core/domain/moment';
import { isFrozenMood } from '@/core/domain/mood';
import type { WidgetEvent } from '@/core/domain/widget/widget-event';
import type { MoodEntry, WidgetSnapshot, WidgetTask } from '@/core/domain/widget/widget-snapshot';
import { parseEvent } from '@/core/store/widget-events';
import { parseSnapshot } from '@/core/store/widget-sync';
import { Chip } from '@/ui/components/chip';
import { PanelSection, type SectionProps } from './panel-section';
import { WidgetPreview } from './widget-preview';

type EventFields = Pick<WidgetEvent, 'type'> & Partial<WidgetEvent>;

function formatEntry({ at, mood, score, date }: MoodEntry, snapshot: WidgetSnapshot): string {
  const day = snapshot.days.find((candidate) => candidate.date === date);
  const { time } = createMoment(at, snapshot.timeZone);
  return `${date} ${time}: ${mood} (${Math.round(score)})${day ? `, ${day.dueCount} left` : ''}`;
}

/** Taps write event files, which the app applies on "Leave and return" or on the next minute tick. */
export function WidgetSection({ services }: SectionProps): ReactElement {
  const { widgetStore, clock } = services;
  const { snapshotJson, eventFiles, reloadCount } = useStore(widgetStore.state);
  const snapshot = parseSnapshot(snapshotJson ?? undefined);
  const entry = snapshot?.entries.findLast(({ at }) => at <= clock.getNow());
  if (!snapshot || !entry) return <PanelSection title="Widgets" lines={['No snapshot']} />;

  const events = eventFiles
    .flatMap(({ text }) => parseEvent(text) ?? [])
    .filter(({ id }) => !snapshot.handledEventIds.includes(id))
    .filter(({ generation }) => generation === snapshot.generation);
  const day = snapshot.days.find(({ date }) => date === entry.date);
  const tasks = isFrozenMood(entry.mood) ? [] : (day?.tasks ?? []);
  const doneCount = events.filter(({ occurrenceDate }) => occurrenceDate === entry.date).length;

  const sendEvent = (fields: EventFields): void => {
    const { generation, timeZone } = snapshot;
    const id = services.createId();
    widgetStore.writeEvent({ id, at: clock.getNow(), timeZone, generation, ...fields });
  };
  const sendCompletion = ({ id, occurrenceDate }: WidgetTask): void =>
    sendEvent({ type: 'completion', taskId: id, occurrenceDate });
  const sendUnreadableFile = (): void =>
    widgetStore.state.setState({
      eventFiles: [...eventFiles, { name: `${services.createId()}.json`, text: '{"id":' }],
    });

  return (
    <PanelSection
      title="Widgets"
      lines={[
        `Event files: ${eventFiles.length} · Reloads: ${reloadCount} · Characters: ${snapshotJson?.length}`,
        ...snapshot.entries.map((item) => formatEntry(item, snapshot)),
      ]}
    >
      <WidgetPreview
        entry={entry}
        reaction={events.at(-1)?.type}
        tasks={tasks.filter((task) => !events.some(({ taskId }) => taskId === task.id))}
        dueCount={(day?.dueCount ?? 0) - doneCount}
        onPet={() => sendEvent({ type: 'petting' })}
        onComplete={sendCompletion}
      />
      <Chip label="Unreadable event" onPress={sendUnreadableFile} />
      <Chip
        label="Event from deleted data"
        onPress={() => sendEvent({ type: 'petting', generation: '0' })}
      />
    </PanelSection>
  );
}
