import { selectUnseenChanges } from './release-notes';

const RELEASES = [
  { version: '1.2.0', changes: ['A', 'B', 'C'] },
  { version: '1.9.0', changes: ['D'] },
  { version: '1.10.0', changes: ['E'] },
];

it.each([
  ['the changes of the new version', '1.9.0', '1.10.0', ['E']],
  ['skipped releases, newest first', '1.2.0', '1.10.0', ['E', 'D']],
  ['four changes at most', '1.0.0', '1.10.0', ['E', 'D', 'A', 'B']],
  ['nothing from a later release', '1.2.0', '1.9.0', ['D']],
  ['nothing once the version was seen', '1.10.0', '1.10.0', []],
  ['nothing after a downgrade', '1.10.0', '1.9.0', []],
  ['nothing on a first install', undefined, '1.10.0', []],
])('selects %s', (_title, lastSeenVersion, version, changes) => {
  expect(selectUnseenChanges(RELEASES, lastSeenVersion, version)).toEqual(changes);
});
