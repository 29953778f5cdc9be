import type { Release } from '@/core/domain/release-notes';

/** Each version in package.json needs an entry. List its most useful change first. */
export const RELEASES: Release[] = [
  {
    version: '1.0.0',
    changes: [
      'A letter from your pet every Sunday evening',
      'Vacation mode, for trips and sick days',
      'Widgets for the Home and Lock Screens',
    ],
  },
];
