import { strFromU8 } from 'fflate';
import { buildCompletion, buildData, MONDAY_MORNING } from '@test/builders';
import { exportBytes, openTestStore } from '@test/exports';
import type { AppData } from '../domain/app-data';
import { parseExport } from './export-json';

async function exportJson(data: AppData): Promise<string> {
  return strFromU8(await exportBytes(await openTestStore(data), 'json'));
}

describe('timestamps that read as 1970', () => {
  it.each([
    ['every timestamp', /(:\d{10})\d{3}/g],
    ['only lastUpdated', /("lastUpdated":\d{10})\d{3}/],
  ])('are refused when %s was converted to seconds', async (_, pattern) => {
    const json = await exportJson(
      buildData({ completions: [buildCompletion('2027-01-10 09:00')] }),
    );
    expect(() => parseExport(json.replace(pattern, '$1'))).toThrow(
      expect.objectContaining({ fault: { cause: 'timestampsInSeconds' } }),
    );
  });

  it.each(['1969-12-31 19:01', '1970-01-21 14:53'])(
    'are kept for a completion made while the clock read %s',
    async (dateTime) => {
      const completions = [buildCompletion(dateTime), buildCompletion('2027-01-10 09:00')];
      const json = await exportJson(buildData({ completions }));
      expect(parseExport(json).data.completions).toEqual(completions);
    },
  );

  it('are accepted in an export made while the clock read 1970', async () => {
    jest.setSystemTime(1_799_676_000);
    expect(parseExport(await exportJson(buildData())).exportedAt).toBe(1_799_676_000);
  });

  it('are accepted in an export made just after the clock was corrected', async () => {
    const json = await exportJson(buildData({ pet: { lastUpdated: MONDAY_MORNING.now / 1000 } }));
    expect(parseExport(json).exportedAt).toBe(MONDAY_MORNING.now);
  });
});
