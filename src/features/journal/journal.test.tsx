import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import type { JournalEntry } from '@/core/domain/journal-entry';
import type { FakeServices } from '@dev/fake-services';
import { buildData } from '@test/builders';
import { buildEntry } from '@test/journal-entries';
import { press } from '@test/press';
import { advanceTimers, readSavedData, renderApp } from '@test/render-app';

const WALK = buildEntry({ id: 'walk', emoji: '😌', photoFileName: 'lake-0.jpg' });
const LAPSED = { membership: { status: 'lapsed', expiresAt: 0 } } as const;

async function openJournal(journalEntries: JournalEntry[] = [], overrides = {}) {
  return renderApp({ data: buildData({ journalEntries, ...overrides }), url: '/journal' });
}

async function typeText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your moment'), text);
  await advanceTimers(0);
}

async function startEntry(text: string): Promise<FakeServices> {
  const services = await openJournal();
  await press('New entry');
  await typeText(text);
  return services;
}

async function readEntries(services: FakeServices): Promise<JournalEntry[]> {
  return (await readSavedData(services)).journalEntries;
}

/** Makes the next pick take one second. */
function delayPicker({ photoPicker }: FakeServices): void {
  const { pickPhoto } = photoPicker;
  jest.spyOn(photoPicker, 'pickPhoto').mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return pickPhoto();
  });
}

describe('the tab', () => {
  it('invites the first entry', async () => {
    await openJournal();
    expect(screen.getByRole('heading', { name: 'Jot a small moment.' })).toBeVisible();
  });

  it('lists entries newest first under month headings', async () => {
    await openJournal([
      buildEntry({ text: 'Note: fireworks', date: '2026-12-31' }),
      buildEntry({ text: 'Note: snow', date: '2027-01-10' }),
    ]);
    const labels = screen.getAllByText(/^Note|^(January|December) /);
    expect(labels.map((label) => label.props.children)).toEqual([
      'January 2027',
      'Note: snow',
      'December 2026',
      'Note: fireworks',
    ]);
  });

  it('shows the text and a note when the photo fails to load', async () => {
    await openJournal([WALK]);
    fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'No such file' });
    expect(screen.getByText('This photo isn’t on this phone.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Today, Calm, A walk by the lake' })).toBeVisible();
  });
});

describe('a new entry', () => {
  it('is saved with its trimmed text, mood, photo and date', async () => {
    const services = await startEntry(' First snow ');
    await press('Happy', 'radio');
    await press('Add a photo');
    await press('Date: Today');
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-01-02');
    await press('Done');
    await press('Save');
    expect(await readEntries(services)).toMatchObject([
      { text: 'First snow', emoji: '😊', photoFileName: 'id-1.jpg', date: '2027-01-02' },
    ]);
  });

  it('is saved once after a double tap', async () => {
    const services = await startEntry('First snow');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await press('Save');
    expect(await readEntries(services)).toHaveLength(1);
  });

  it('keeps text past the limit and explains it', async () => {
    await startEntry('a'.repeat(5001));
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 5,000 characters or fewer.');
    expect(screen.getByLabelText('Your moment')).toHaveDisplayValue('a'.repeat(5001));
  });

  it('keeps its text when the picker is cancelled', async () => {
    const { photoPicker } = await startEntry('First snow');
    photoPicker.state.setState({ mode: 'cancels' });
    await press('Add a photo');
    expect(screen.getByLabelText('Your moment')).toHaveDisplayValue('First snow');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('can be saved without the photo after a failed copy', async () => {
    const services = await startEntry('First snow');
    jest.spyOn(services.files, 'copyFromUri').mockRejectedValueOnce(new Error('disk is full'));
    await press('Add a photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/That photo couldn’t be added/);
    await press('Save');
    expect(await readEntries(services)).toMatchObject([{ text: 'First snow' }]);
  });

  it('waits for a photo that is still importing when Save is pressed', async () => {
    const services = await startEntry('First snow');
    delayPicker(services);
    await press('Add a photo');
    await press('Save');
    await advanceTimers(1000);
    expect(await readEntries(services)).toMatchObject([{ photoFileName: 'id-1.jpg' }]);
  });

  it('leaves no file when it is discarded', async () => {
    const { files } = await startEntry('First snow');
    await press('Add a photo');
    await press('Cancel');
    await press('Discard changes');
    await advanceTimers(2000);
    expect([...files.contents.keys()]).toEqual([]);
  });

  it('leaves no file when it is closed during an import', async () => {
    const services = await startEntry('');
    delayPicker(services);
    await press('Add a photo');
    await press('Cancel');
    await advanceTimers(3000);
    expect([...services.files.contents.keys()]).toEqual([]);
  });
});

describe('a saved entry', () => {
  it('can lose its mood and photo', async () => {
    const services = await openJournal([WALK]);
    await press(/A walk by the lake/);
    await press('Calm', 'radio');
    await press('Remove photo');
    await press('Save');
    const [{ text, emoji, photoFileName }] = await readEntries(services);
    expect([text, emoji, photoFileName]).toEqual(['A walk by the lake', undefined, undefined]);
  });

  it('keeps its photo when a replacement is discarded', async () => {
    const { files } = await openJournal([WALK]);
    await press(/A walk by the lake/);
    await press('Replace photo');
    await press('Cancel');
    await press('Discard changes');
    await advanceTimers(62_000);
    expect(await files.list('photos')).toEqual(['lake-0.jpg']);
  });

  it('is back after undoing its deletion', async () => {
    const services = await openJournal([WALK]);
    await press(/A walk by the lake/);
    await press('Delete entry');
    expect(await readEntries(services)).toEqual([]);
    await press('Undo');
    expect(await readEntries(services)).toEqual([WALK]);
  });

  it('shows the not-found state for an unknown ID', async () => {
    await renderApp({ data: buildData(), url: '/entry/unknown' });
    expect(screen.getByRole('heading', { name: 'That entry is gone' })).toBeVisible();
  });
});

describe('the full-screen photo', () => {
  it.each([
    [1, '/journal'],
    [2, '/photo'],
  ])('pulled down at zoomScale %d, leads to %s', async (zoomScale, expectedPathname) => {
    await openJournal([WALK]);
    await press('Photo from Monday, January 11');
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
    const nativeEvent = { zoomScale, contentOffset: { x: 0, y: -90 } };
    fireEvent(scrollView, 'scrollEndDrag', { nativeEvent });
    expect(screen).toHavePathname(expectedPathname);
  });

  it('refuses a file name outside the photo directory', async () => {
    await renderApp({ data: buildData(), url: '/photo?fileName=..%2Fbackups%2F1.jpg' });
    expect(screen.getByRole('heading', { name: 'That photo isn’t here' })).toBeVisible();
  });
});

describe('while lapsed', () => {
  it('opens an entry with its whole text', async () => {
    await openJournal([buildEntry({ text: 'Line\n'.repeat(40) + 'End' })], LAPSED);
    await press(/^Today, Line/);
    expect(screen.getByLabelText('Your moment')).toHaveDisplayValue(/End$/);
  });

  it('does not save a change', async () => {
    const services = await openJournal([WALK], LAPSED);
    await press(/A walk by the lake/);
    await typeText('Changed');
    await press('Save');
    expect(await readEntries(services)).toEqual([WALK]);
  });

  it('does not open the editor for a new entry', async () => {
    await openJournal([], LAPSED);
    await press('New entry');
    expect(screen.queryByLabelText('Your moment')).toBeNull();
  });

  it('does not open that editor from a link', async () => {
    await renderApp({ data: buildData(LAPSED), url: '/entry/new' });
    expect(screen.queryByLabelText('Your moment')).toBeNull();
  });
});
