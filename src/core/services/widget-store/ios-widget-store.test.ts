import { createIosWidgetStore } from './ios-widget-store';

const APP_GROUP_ID = 'group.com.example.petdolist';
const EVENT_DIRECTORY = 'container/widget-events';

/** File contents by path. Reading or deleting an `Error` throws it. */
const mockFiles = new Map<string, string | Error>();
const mockDefaults = new Map<string, string>();
const mockReloadWidget = jest.fn();

// The library's own JavaScript runs against a mock of its native module.
jest.mock('@bacons/apple-targets', () => {
  globalThis.expo.modules.ExtensionStorage = {
    setString: (key: string, value: string, group: string) =>
      mockDefaults.set(`${group}/${key}`, value),
    get: (key: string, group: string) => mockDefaults.get(`${group}/${key}`) ?? null,
    remove: (key: string, group: string) => mockDefaults.delete(`${group}/${key}`),
    reloadWidget: (kind?: string) => mockReloadWidget(kind),
  };
  return jest.requireActual('@bacons/apple-targets');
});

jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    name?: string;
    constructor(uri: string) {
      this.uri = uri;
      this.name = uri.split('/').at(-1);
    }
    textSync() {
      const content = mockFiles.get(this.uri) ?? new Error('no such file');
      if (content instanceof Error) throw content;
      return content;
    }
    delete() {
      this.textSync();
      mockFiles.delete(this.uri);
    }
  }
  class Directory {
    uri: string;
    constructor(...parts: (string | Directory)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((path) => path.startsWith(`${this.uri}/`));
    }
    list() {
      if (!this.exists) throw new Error('path does not exist');
      return [...mockFiles.keys()]
        .filter((path) => path.startsWith(`${this.uri}/`))
        .map((path) => new File(path));
    }
    delete() {
      this.list().forEach((file) => file.delete());
    }
  }
  const appleSharedContainers = { 'group.com.example.petdolist': new Directory('container') };
  return { File, Directory, Paths: { appleSharedContainers } };
});

const widgetStore = createIosWidgetStore(APP_GROUP_ID);

beforeEach(() => {
  mockFiles.clear();
  mockDefaults.clear();
  mockReloadWidget.mockClear();
});

it('stores the snapshot as a string in the app group', () => {
  widgetStore.writeSnapshot('{"version":1}');
  expect([...mockDefaults]).toEqual([[`${APP_GROUP_ID}/widgetSnapshot`, '{"version":1}']]);
});

it('reads the snapshot back', () => {
  widgetStore.writeSnapshot('{"version":1}');
  expect(widgetStore.readSnapshot()).toBe('{"version":1}');
});

it('reloads every kind of widget after a write', () => {
  widgetStore.writeSnapshot('{}');
  expect(mockReloadWidget.mock.calls).toEqual([[undefined]]);
});

it('removes the snapshot', () => {
  widgetStore.writeSnapshot('{}');
  widgetStore.writeSnapshot(undefined);
  expect(widgetStore.readSnapshot()).toBeUndefined();
});

it('has no events before the first tap', () => {
  expect(widgetStore.readEventFiles()).toEqual([]);
});

it('has no events without the app group', () => {
  mockFiles.set(`${EVENT_DIRECTORY}/a.json`, '{}');
  expect(createIosWidgetStore('group.other').readEventFiles()).toEqual([]);
});

it('skips the temporary file of a write in progress', () => {
  mockFiles.set(`${EVENT_DIRECTORY}/a.json`, '{}').set(`${EVENT_DIRECTORY}/b.json.sb-1f2e`, '{');
  expect(widgetStore.readEventFiles()).toEqual([{ name: 'a.json', text: '{}' }]);
});

it('reads the other files when one read fails', () => {
  mockFiles
    .set(`${EVENT_DIRECTORY}/a.json`, new Error('I/O error'))
    .set(`${EVENT_DIRECTORY}/b.json`, '{}');
  expect(widgetStore.readEventFiles()).toEqual([{ name: 'b.json', text: '{}' }]);
});

it('deletes only the named files', () => {
  mockFiles.set(`${EVENT_DIRECTORY}/a.json`, '{}').set(`${EVENT_DIRECTORY}/b.json`, '{}');
  widgetStore.deleteEventFiles(['a.json', 'gone.json']);
  expect([...mockFiles.keys()]).toEqual([`${EVENT_DIRECTORY}/b.json`]);
});

it('deletes the other files when one deletion fails', () => {
  mockFiles
    .set(`${EVENT_DIRECTORY}/a.json`, new Error('I/O error'))
    .set(`${EVENT_DIRECTORY}/b.json`, '{}');
  widgetStore.deleteEventFiles(['a.json', 'b.json']);
  expect([...mockFiles.keys()]).toEqual([`${EVENT_DIRECTORY}/a.json`]);
});

it('deletes all event files', () => {
  mockFiles.set(`${EVENT_DIRECTORY}/a.json`, '{}').set(`${EVENT_DIRECTORY}/b.tmp`, '{');
  widgetStore.deleteAllEventFiles();
  expect(mockFiles.size).toBe(0);
});

it('accepts deleting all event files before the first tap', () => {
  expect(() => widgetStore.deleteAllEventFiles()).not.toThrow();
});
