import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildCompletion, buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import {
  buildPhotoEntry,
  exportBytes,
  getUserContent,
  openTestStore,
  reopenStore,
  restoreFile,
} from '@test/exports';
import { hasAccess } from '../domain/access';
import { DAY_MS } from '../domain/local-date';
import { saveNow } from './persistence';
import { pickExport, restoreExport } from './restore-actions';
import { addTask } from './task-actions';

const PHOTO = Uint8Array.of(255, 216, 1, 2, 3);
const SOURCE_DATA = buildData({
  tasks: [buildTask({ title: 'Café 🐈', notes: 'one\r\ntwo' }), buildTask({ title: 'Хлеб' })],
  completions: [buildCompletion('2027-01-10 09:00')],
  journalEntries: [buildPhotoEntry('Snow', 'snow.jpg')],
  pet: { name: 'Mochi' },
});
const OLD_DATA = buildData({
  tasks: [buildTask({ title: 'Old' })],
  journalEntries: [buildPhotoEntry('Old snow', 'snow.jpg'), buildPhotoEntry('Rain', 'rain.jpg')],
});
const openSource = (photo = PHOTO) => openTestStore(SOURCE_DATA, { 'snow.jpg': photo });
const openTarget = () =>
  openTestStore(OLD_DATA, { 'snow.jpg': Uint8Array.of(8), 'rain.jpg': Uint8Array.of(9) });
const exportJson = async (data) => strFromU8(await exportBytes(await openTestStore(data), 'json'));

let json;
let zip;
let entries;
beforeEach(async () => {
  json = await exportJson(SOURCE_DATA);
  zip = await exportBytes(await openSource(), 'zip');
  entries = unzipSync(zip);
});

function editJson(edit) {
  const document = JSON.parse(json);
  edit(document);
  return JSON.stringify(document);
}

/** A copy of the export in which the central directory declares `size` for the entry at `path`. */
function declareSize(path, size) {
  const buffer = Buffer.from(zip);
  buffer.writeUInt32LE(size, buffer.lastIndexOf(path) - 46 + 24);
  return Uint8Array.from(buffer);
}

it('gives equal data after an export, a restore and a relaunch', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\ud83d', '"\\\n', '\ufeff'),
  );
  const task = fc.record(
    { id: fc.uuid(), title: text, notes: text, repeatRule: fc.constant({ kind: 'daily' }) },
    { requiredKeys: ['id', 'title'] },
  );
  const tasks = fc.uniqueArray(task, { selector: ({ id }) => id });
  const moments = fc.array(fc.tuple(text, fc.uint8Array()));
  await fc.assert(
    fc.asyncProperty(tasks, moments, text, async (taskFields, momentFields, name) => {
      const data = buildData({
        tasks: taskFields.map(buildTask),
        completions: taskFields.map(({ id }) =>
          buildCompletion('2027-01-10 09:00', { taskId: id }),
        ),
        journalEntries: momentFields.map(([text], index) => ({
          ...buildPhotoEntry(text, `${index}.jpg`),
          id: String(index),
        })),
        pet: { name },
      });
      const photos = momentFields.map(([, bytes], index) => [`${index}.jpg`, bytes]);
      const source = await openTestStore(data, Object.fromEntries(photos));
      const target = await openTarget();
      await restoreFile(target, await exportBytes(source, 'zip'));
      expect(getUserContent(await reopenStore(target.services))).toEqual(getUserContent(source));
    }),
    { numRuns: 40 },
  );
});

it('keeps the order of 450 tasks', async () => {
  const tasks = Array.from({ length: 450 }, (_, index) => buildTask({ title: `Task ${index}` }));
  const target = await openTarget();
  await restoreFile(target, await exportJson(buildData({ tasks })));
  expect(target.getState().data.tasks).toEqual(tasks);
});

it('restores a photo that contains zip header signatures', async () => {
  const photo = Uint8Array.from(Buffer.from('PK\x07\x08 PK\x03\x04 PK\x01\x02 '.repeat(3000)));
  const source = await openSource(photo);
  const target = await openTarget();
  await restoreFile(target, await exportBytes(source, 'zip'));
  expect(getUserContent(target)).toEqual(getUserContent(source));
});

it.each([
  ['a byte order mark', () => `\ufeff${json}`],
  ['CRLF line ends', () => json.replaceAll('\n', '\r\n')],
  ['indentation', () => JSON.stringify(JSON.parse(json), null, '\t')],
  ['an unknown property', () => editJson(({ data }) => (data.tasks[0].color = 'red'))],
])('restores a JSON file re-saved with %s', async (_, createFile) => {
  const target = await openTarget();
  await restoreFile(target, createFile());
  expect(target.getState().data.tasks).toEqual(SOURCE_DATA.tasks);
});

it('restores a zip that Finder compressed again', async () => {
  const target = await openTarget();
  const metadata = { 'My export': { '._pet-do-list.json': strToU8('Mac OS X') } };
  await restoreFile(target, zipSync({ __MACOSX: metadata, 'My export': entries }));
  expect(getUserContent(target)).toEqual(getUserContent(await openSource()));
});

it.each([
  ['no content', 'empty', () => ''],
  ['a picture', 'notText', () => PHOTO],
  ['another app’s JSON', 'foreign', () => '{"tasks":[]}'],
  ['plain text', 'foreign', () => 'Buy milk'],
  ['another app’s zip', 'foreign', () => zipSync({ 'notes.json': strToU8('{}') })],
  ['half of the JSON', 'truncated', () => json.slice(0, 500)],
  ['a zip with no end', 'truncated', () => zip.slice(0, -30)],
  ['format version 2', 'newer', () => editJson((document) => (document.formatVersion = 2))],
  ['a version in quotes', 'invalid', () => editJson((document) => (document.formatVersion = '1'))],
  ['February 31', 'invalid', () => editJson(({ data }) => (data.tasks[1].dueDate = '2027-02-31'))],
  ['a repeated ID', 'invalid', () => editJson(({ data }) => data.tasks.push(data.tasks[0]))],
  ['no tasks collection', 'invalid', () => editJson(({ data }) => delete data.tasks)],
  ['a photo name with a path', 'invalid', () => json.replace('snow.jpg', '../snow.jpg')],
  ['two exports', 'severalExports', () => zipSync({ a: entries, b: entries })],
  ['JSON above 100 MB', 'jsonTooLarge', () => new Uint8Array(100_000_001)],
  ['zipped JSON above 100 MB', 'jsonTooLarge', () => declareSize('pet-do-list.json', 100_000_001)],
  ['a photo above 20 MB', 'photoTooLarge', () => declareSize('photos/snow.jpg', 20_000_001)],
  ['a photo larger than declared', 'damagedZip', () => declareSize('photos/snow.jpg', 2)],
  ['a changed photo byte', 'damagedZip', () => zip.with(Buffer.from(zip).indexOf(PHOTO), 0)],
])('refuses %s as %s and changes nothing', async (_, cause, createFile) => {
  const target = await openTarget();
  await expect(restoreFile(target, createFile())).rejects.toMatchObject({ fault: { cause } });
  expect(getUserContent(await reopenStore(target.services))).toEqual(
    getUserContent(await openTarget()),
  );
});

it('writes no zip entry that the journal does not name', async () => {
  const target = await openTarget();
  await restoreFile(target, zipSync({ ...entries, 'photos/../../outside.jpg': PHOTO }));
  expect([...target.services.files.contents.keys()].sort()).toEqual([
    'backups/backup-1.json',
    'photos/snow.jpg',
  ]);
});

it('keeps the photos that the entries of a JSON file refer to', async () => {
  const target = await openTarget();
  await restoreFile(target, json);
  expect(getUserContent(target).photos).toEqual({ 'photos/snow.jpg': '8' });
});

describe('what stays with the phone', () => {
  it('exports no membership, draft or device state', () => {
    expect(Object.keys(JSON.parse(json).data).join(' ')).toBe(
      'lists tasks completions pet petInteractions journalEntries letters vacation settings',
    );
  });

  it('ignores a membership in the file', async () => {
    const target = await openTestStore();
    await restoreFile(
      target,
      editJson(({ data }) => (data.membership = SOURCE_DATA.membership)),
    );
    expect(target.getState().data.membership).toEqual({ status: 'none' });
  });

  it('does not restart the 7 days of access', async () => {
    const settings = { welcomeDoneAt: MONDAY_MORNING.now - 8 * DAY_MS };
    const target = await openTestStore(buildData({ membership: { status: 'none' }, settings }));
    await restoreFile(target, json);
    expect(hasAccess(target.getState().data, MONDAY_MORNING.now)).toBe(false);
  });

  it('does not switch analytics back on', async () => {
    const target = await openTestStore(buildData({ settings: { analyticsOn: false } }));
    await restoreFile(target, json);
    expect(target.getState().data.settings.analyticsOn).toBe(false);
  });
});

describe('faults', () => {
  async function pickZip(target) {
    target.services.documentPicker.choices.push({ name: 'export.zip', bytes: zip });
    await saveNow(target);
    return pickExport(target, {});
  }

  it.each(Array.from({ length: 34 }, (_, index) => index))(
    'relaunches to the outcome that it reported after a crash at write %i',
    async (remainingWriteCount) => {
      const target = await openTarget();
      const picked = await pickZip(target);
      target.services.storage.state.setState({ remainingWriteCount });
      const expected = await restoreExport(target, picked, {}).then(() => openSource(), openTarget);
      target.services.storage.state.setState({ remainingWriteCount: null });
      expect(getUserContent(await reopenStore(target.services))).toEqual(getUserContent(expected));
    },
  );

  it('keeps a task added after the disk filled up during a restore', async () => {
    const target = await openTarget();
    const picked = await pickZip(target);
    target.services.storage.state.setState({ remainingWriteCount: 8 });
    await restoreExport(target, picked, {});
    expect(target.getState().isWriteFailing).toBe(true);
    addTask(target, { title: 'Later' });
    target.services.storage.state.setState({ remainingWriteCount: null });
    await saveNow(target);
    const { tasks } = (await reopenStore(target.services)).getState().data;
    expect(tasks.map(({ title }) => title)).toEqual(['Café 🐈', 'Хлеб', 'Later']);
  });

  it('changes nothing when the restore is canceled', async () => {
    const target = await openTarget();
    const picked = await pickZip(target);
    await expect(restoreExport(target, picked, { signal: { aborted: true } })).rejects.toThrow();
    expect(getUserContent(target)).toEqual(getUserContent(await openTarget()));
  });
});
