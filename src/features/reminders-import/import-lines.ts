import type { Variants } from '@/core/domain/variants';

export const INTRO_LINES: Variants<string> = [
  'More lists? I’ll carry them.',
  'I made some room for your lists.',
  'I’m very good at fetching lists.',
];

export const IMPORTED_LINES: Variants<string> = [
  'All unpacked. We’ll go one at a time.',
  'I carried every one. No hurry on them.',
  'Everything has a spot now.',
];

export const NOTHING_NEW_LINES: Variants<string> = [
  'I looked twice. We’re all set.',
  'I sniffed around. Nothing more to carry.',
  'An easy trip. My paws are empty.',
];
