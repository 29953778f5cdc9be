import { existsSync, readdirSync, readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { buildNotificationSchedule } from '@/core/domain/notifications/schedule';
import { applySnooze } from '@/core/domain/notifications/snoozes';
import { widgetEventSchema } from '@/core/domain/widget/widget-event';
import * as schemas from '@/core/domain/widget/widget-snapshot';
import appConfig from '../app.config';
import createTargetConfig from '../targets/widget/expo-target.config';

const TARGET_DIRECTORY = 'targets/widget';
const swiftSource = readdirSync(TARGET_DIRECTORY)
  .filter((name) => name.endsWith('.swift'))
  .map((name) => readFileSync(`${TARGET_DIRECTORY}/${name}`, 'utf8'))
  .join('\n');

const STRUCT_SCHEMAS = {
  WidgetTask: schemas.widgetTaskSchema,
  WidgetDay: schemas.widgetDaySchema,
  MoodEntry: schemas.moodEntrySchema,
  MoodBand: schemas.moodBandSchema,
  MoodRules: schemas.moodRulesSchema,
  WidgetSnapshot: schemas.widgetSnapshotSchema,
  WidgetEvent: widgetEventSchema,
};
const JSON_TYPES: Record<string, string> = {
  String: 'string',
  Mood: 'string',
  WidgetEventType: 'string',
  Int: 'number',
  Double: 'number',
  Date: 'number',
  Bool: 'boolean',
  MoodRules: 'object',
};

function findAll(pattern: RegExp, source = swiftSource): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

/** Each stored property as `name: JSON type`, with `?` if it is optional. */
function listSwiftFields(structName: string): string[] {
  const [body] = findAll(new RegExp(`^struct ${structName}: Codable.*\\n([^}]*)`, 'gm'));
  return [...body.matchAll(/^ {2}let (\w+): (\[?)(\w+)\]?(\??)$/gm)].map(
    ([, name, bracket, type, optionalMark]) =>
      `${name}: ${bracket ? 'array' : JSON_TYPES[type]}${optionalMark}`,
  );
}

function listSchemaFields(schema: z.ZodMiniType): string[] {
  const { properties = {}, required = [] } = z.toJSONSchema(schema);
  return Object.entries(properties).map(
    ([name, { type }]) => `${name}: ${type}${required.includes(name) ? '' : '?'}`,
  );
}

function listSwiftCases(enumName: string): string[] {
  return findAll(new RegExp(`enum ${enumName}: String, Codable {\\s+case (.*)`, 'g'))[0].split(
    ', ',
  );
}

describe('the Codable types', () => {
  it('each have a schema', () => {
    expect(findAll(/^struct (\w+): Codable/gm)).toEqual(Object.keys(STRUCT_SCHEMAS));
  });

  it.each(Object.entries(STRUCT_SCHEMAS))('%s has the fields of its schema', (name, schema) => {
    expect(listSwiftFields(name)).toEqual(listSchemaFields(schema));
  });

  it('have the same moods', () => {
    expect(listSwiftCases('Mood')).toEqual(schemas.widgetMoodSchema.options);
  });

  it('have the same event types', () => {
    expect(listSwiftCases('WidgetEventType')).toEqual(widgetEventSchema.shape.type.options);
  });

  it('have the same snapshot version', () => {
    expect(swiftSource).toContain(`supportedVersion = ${schemas.SNAPSHOT_VERSION}\n`);
  });
});

describe('the shared store', () => {
  it.each([
    ['snapshotKey', 'SNAPSHOT_KEY'],
    ['eventDirectoryName', 'EVENT_DIRECTORY_NAME'],
    ['eventFileExtension', 'EVENT_FILE_EXTENSION'],
  ])('has the same %s', (swiftName, constantName) => {
    const source = readFileSync('src/core/services/widget-store/ios-widget-store.ts', 'utf8');
    const [value] = findAll(new RegExp(`const ${constantName} = '(.*)'`, 'g'), source);
    expect(swiftSource).toContain(`let ${swiftName} = "${value}"`);
  });

  it('is in the app group that Swift derives from the bundle identifier', () => {
    const { bundleIdentifier, entitlements } = createTargetConfig(appConfig);
    const [prefix] = findAll(/return "(.*)" \+ parts\.dropLast\(\)/g);
    const parts = `${appConfig.ios?.bundleIdentifier}${bundleIdentifier}`.split('.');
    const swiftGroupId = prefix + parts.slice(0, -1).join('.');

    expect(swiftGroupId).toBe(appConfig.extra?.appGroupId);
    expect(entitlements).toEqual({ 'com.apple.security.application-groups': [swiftGroupId] });
  });
});

it('removes the notifications that the app schedules for an occurrence', () => {
  const occurrence = { taskId: 'Call', occurrenceDate: '2027-01-11' };
  const task = buildTask({
    title: 'Call',
    dueDate: '2027-01-11',
    dueTime: '09:30',
    reminderOn: true,
  });
  const data = applySnooze(buildData({ tasks: [task] }), occurrence, MONDAY_MORNING);
  const locale = { languageTag: 'en-US', uses24HourClock: false };
  const expectedIds = buildNotificationSchedule(data, MONDAY_MORNING, locale)
    .filter(({ taskId }) => taskId === 'Call')
    .map(({ id }) => id);

  const [identifiers] = findAll(/let identifiers = (.*)/g);

  const json = identifiers.replace(/\\\((\w+)\)/g, (_match, name) => occurrence[name]);
  expect(JSON.parse(json)).toEqual(expectedIds);
});

describe('links', () => {
  it('use the scheme of the app', () => {
    expect(swiftSource).toContain(`let scheme = "${appConfig.scheme}"`);
  });

  it.each([
    ['"/task/\\(task.id)"', 'app/task/[id].tsx'],
    ['"/paywall"', 'app/paywall.tsx'],
  ])('%s has a route', (path, routeFile) => {
    expect([swiftSource.includes(path), existsSync(routeFile)]).toEqual([true, true]);
  });
});

describe('the asset catalog', () => {
  const assetNames = readdirSync(`${TARGET_DIRECTORY}/Assets.xcassets`);

  it('has each color that Swift names', () => {
    const expectedNames = findAll(/Color\("(.*)"\)/g).map((name) => `${name}.colorset`);
    expect(assetNames.filter((name) => name.endsWith('.colorset')).sort()).toEqual(
      expectedNames.sort(),
    );
  });

  it('has the images of each mood, reaction and scene', () => {
    const moods = listSwiftCases('Mood');
    const poses = [...moods, ...listSwiftCases('WidgetEventType'), 'away-petting'];
    const expectedNames = [
      ...poses.flatMap((pose) => [`pet-${pose}`, `pet-${pose}-tinted`]),
      ...moods.map((mood) => `glyph-${mood}`),
      ...findAll(/"(scene-\w+)"/g),
    ].map((name) => `${name}.imageset`);
    expect(assetNames.filter((name) => name.endsWith('.imageset')).sort()).toEqual(
      expectedNames.sort(),
    );
  });
});
