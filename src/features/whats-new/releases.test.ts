import { version } from '../../../package.json';
import { RELEASES } from './releases';

it('has notes for the current version', () => {
  expect(RELEASES.map((release) => release.version)).toContain(version);
});
