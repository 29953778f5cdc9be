import type { JournalEntry } from '@/core/domain/journal-entry';
import { addDays, DAY_MS } from '@/core/domain/local-date';
import type { Moment } from '@/core/domain/moment';
import { selectVariant, type Variants } from '@/core/domain/variants';
import type { FakeFiles } from '../files.fake';
import { readSamplePhoto, type SamplePhotoName } from '../photo-picker.fake';

const LARGE_ENTRY_COUNT = 2000;
const LARGE_ENTRIES_PER_DAY = 2;

interface SampleEntry {
  daysAgo: number;
  text: string;
  emoji?: string;
  photo?: SamplePhotoName;
}

const SAMPLE_ENTRIES: Variants<SampleEntry> = [
  {
    daysAgo: 0,
    emoji: '😊',
    text: 'The bus driver waited for me, then said good morning like he meant it.',
  },
  {
    daysAgo: 1,
    emoji: '😌',
    photo: 'lake',
    text: 'Took the long way home by the lake. The whole sky went peach.',
  },
  {
    daysAgo: 3,
    text: 'Someone on the third floor is learning the cello. Same eight bars, a bit better every evening.',
  },
  {
    daysAgo: 5,
    emoji: '🥰',
    photo: 'coffee',
    text: 'Coffee with Mom. She told the canoe story again and I laughed just as hard.',
  },
  { daysAgo: 8, emoji: '😴', text: 'Long day. Soup, socks, bed by nine.' },
  {
    daysAgo: 11,
    emoji: '😎',
    text: 'Fixed the squeaky door myself. I keep opening it just to hear nothing.',
  },
  {
    daysAgo: 15,
    emoji: '😊',
    photo: 'plant',
    text: 'A new leaf! I had nearly given up on this one.',
  },
  {
    daysAgo: 19,
    emoji: '😔',
    text: 'A gray sort of day. Sam sent a picture of a very round pigeon, and that helped.',
  },
  {
    daysAgo: 24,
    emoji: '🥰',
    text: 'Made Grandpa’s pancakes from the card in his handwriting.\n\nThe first one burned, as it always did for him, so I ate it standing at the stove, as he always did.',
  },
  { daysAgo: 29, text: 'Found a pressed daisy in a library book. Left it for the next person.' },
  { daysAgo: 33, emoji: '😌', text: 'Rain on the skylight and nowhere to be.' },
];

function createEntry(sample: SampleEntry, index: number, moment: Moment): JournalEntry {
  const { daysAgo, text, emoji, photo } = sample;
  const id = `entry-${index}`;
  const createdAt = moment.now - daysAgo * DAY_MS - index;
  const date = addDays(moment.today, -daysAgo);
  const photoFileName = photo && `${photo}-${index}.jpg`;
  return { id, date, text, emoji, photoFileName, createdAt, updatedAt: createdAt };
}

/** Five weeks of entries, three of them with a photo. */
export function createTypicalEntries(moment: Moment): JournalEntry[] {
  return SAMPLE_ENTRIES.map((sample, index) => createEntry(sample, index, moment)).reverse();
}

/** 2,000 entries over 1,000 days. The latest ones have the same content as the typical ones. */
export function createLargeEntries(moment: Moment): JournalEntry[] {
  return Array.from({ length: LARGE_ENTRY_COUNT }, (_, index) => {
    const daysAgo = Math.floor(index / LARGE_ENTRIES_PER_DAY);
    return createEntry({ ...selectVariant(SAMPLE_ENTRIES, index), daysAgo }, index, moment);
  }).reverse();
}

/** Writes the file of each sample entry's photo. Other file names are left missing. */
export async function seedSamplePhotos(files: FakeFiles, entries: JournalEntry[]): Promise<void> {
  for (const { photo } of SAMPLE_ENTRIES) {
    if (!photo) continue;
    const fileNames = entries
      .flatMap(({ photoFileName }) => photoFileName ?? [])
      .filter((fileName) => fileName.startsWith(`${photo}-`));
    if (fileNames.length === 0) continue;
    const uri = files.addPickedFile(`${photo}.jpg`, readSamplePhoto(photo));
    for (const fileName of fileNames) await files.copyFromUri(uri, 'photos', fileName);
  }
  await files.clearLibraryCaches();
}
