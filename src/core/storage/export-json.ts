import * as z from 'zod/mini';
import { EXPORTED_NAMES, exportedDataSchema, type ExportedData } from '@/core/domain/exported-data';
import { DAY_MS } from '@/core/domain/local-date';
import { timestampSchema, toUtcTimestamp, type Timestamp } from '@/core/domain/moment';
import { ExportFileError } from './export-file-error';
import { FORMAT_VERSION } from './keys';
import { parseJson } from './read-collection';

const FORMAT_NAME = 'pet-do-list-export';
const RECORDS_PER_CHUNK = 200;
/** In any time zone, each instant of a date is closer than this to its noon in UTC. */
const MAX_DIFFERENCE_MS = 2 * DAY_MS;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.unknown() });
const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  data: z.record(z.string(), z.unknown()),
});

export interface ExportDocument<Data = ExportedData> {
  exportedAt: Timestamp;
  data: Data;
}

function* serializeRecords(records: object[]): Generator<string> {
  yield '[';
  for (let start = 0; start < records.length; start += RECORDS_PER_CHUNK) {
    const chunk = records.slice(start, start + RECORDS_PER_CHUNK);
    yield `${start === 0 ? '' : ','}\n${chunk.map((record) => JSON.stringify(record)).join(',\n')}`;
  }
  yield '\n]';
}

function* serializeDocument({ exportedAt, data }: ExportDocument): Generator<string> {
  yield `{"format":"${FORMAT_NAME}","formatVersion":${FORMAT_VERSION},"exportedAt":${exportedAt},"data":{`;
  for (const [index, name] of EXPORTED_NAMES.entries()) {
    const collection = data[name];
    yield `${index === 0 ? '' : ','}\n"${name}":`;
    if (Array.isArray(collection)) yield* serializeRecords(collection);
    else yield JSON.stringify(collection);
  }
  yield '\n}}\n';
}

/** UTF-8 JSON with one record on each line, in chunks, so the whole text is never in memory. */
export function* encodeExport(document: ExportDocument): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  for (const text of serializeDocument(document)) yield encoder.encode(text);
}

/** Checks the format and version but not the collections. Throws `ExportFileError`. */
export function parseEnvelope(text: string): ExportDocument<Record<string, unknown>> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new ExportFileError({ cause: 'empty' });
  const value = parseJson(json);
  if (value === undefined && json.includes(FORMAT_NAME))
    throw new ExportFileError({ cause: 'truncated' });
  const header = headerSchema.safeParse(value);
  if (!header.success) throw new ExportFileError({ cause: 'foreign' });
  if (Number(header.data.formatVersion) > FORMAT_VERSION)
    throw new ExportFileError({ cause: 'newer' });
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) throw new ExportFileError({ cause: 'invalid', path: [] });
  return envelope.data;
}

function assertUniqueIds(data: ExportedData): void {
  for (const name of EXPORTED_NAMES) {
    const collection = data[name];
    if (!Array.isArray(collection)) continue;
    const ids = new Set<string>();
    for (const [index, { id }] of collection.entries()) {
      if (ids.has(id)) throw new ExportFileError({ cause: 'invalid', path: [name, index, 'id'] });
      ids.add(id);
    }
  }
}

/** Whether `value` matches `expected` only when it is read as seconds. */
function isInSeconds(value: number, expected: Timestamp): boolean {
  const isMatch = (timestamp: Timestamp): boolean =>
    Math.abs(timestamp - expected) < MAX_DIFFERENCE_MS;
  return isMatch(value * 1000) && !isMatch(value);
}

/**
 * Seconds read as January 1970, which a wrong clock can also write, so no range check can tell them
 * apart. This compares the pairs of values that the app takes from one reading of the clock.
 */
function assertMillisecondTimestamps({ exportedAt, data }: ExportDocument): void {
  const hasSeconds =
    isInSeconds(data.pet.lastUpdated, exportedAt) ||
    data.completions.some(({ completedAt, localDate }) =>
      isInSeconds(completedAt, toUtcTimestamp(localDate, '12:00')),
    );
  if (hasSeconds) throw new ExportFileError({ cause: 'timestampsInSeconds' });
}

/** Drops unknown properties. Throws `ExportFileError` unless every record is valid. */
export function parseExport(text: string): ExportDocument {
  const { exportedAt, data } = parseEnvelope(text);
  const result = z.compile(exportedDataSchema).safeParse(data);
  if (!result.success)
    throw new ExportFileError({ cause: 'invalid', path: result.error.issues[0]?.path ?? [] });
  assertUniqueIds(result.data);
  const document = { exportedAt, data: result.data };
  assertMillisecondTimestamps(document);
  return document;
}
