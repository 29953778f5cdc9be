import * as z from 'zod/mini';
import type { AppData } from '../app-data';
import { localDateSchema } from '../local-date';
import { createMoment, timestampSchema } from '../moment';

function isTimeZone(name: string): boolean {
  try {
    createMoment(0, name);
    return true;
  } catch {
    return false;
  }
}

/** One tap on a widget. `WidgetEvent` in targets/widget/Models.swift has the same fields. */
export const widgetEventSchema = z.object({
  id: z.string(),
  type: z.enum(['completion', 'petting']),
  at: timestampSchema,
  /** The zone in which the widget's rows were dated, so a flight cannot change the tap's date. */
  timeZone: z.string().check(z.refine(isTimeZone)),
  /** The `generation` of the snapshot that the widget showed. */
  generation: z.string(),
  taskId: z.optional(z.string()),
  occurrenceDate: z.optional(localDateSchema),
});
export type WidgetEvent = z.infer<typeof widgetEventSchema>;

/**
 * Identifies the data that a snapshot describes. "Delete all data" leads to a new welcome flow and
 * so to a new generation, with no separate value that could be lost or saved late.
 */
export function getGeneration({ settings }: AppData): string | undefined {
  return settings.welcomeDoneAt?.toString();
}
