import { getHour, type LocalTime } from '@/core/domain/local-date';
import { DEFAULT_PET_NAME } from '@/core/domain/pet';

export const EMPTY_NAME_LINE = 'I’m all ears.';
export const LONG_NAME_LINE = 'That won’t fit on my tag!';
export const PERMISSION_LINE = 'I have a very quiet meow.';
export const SAMPLE_RUNDOWN_LINE = 'Good morning! Here’s our day.';

export function getNameLine(name: string): string {
  return name === DEFAULT_PET_NAME ? `Hi! Do I look like a ${name}?` : `${name}? I love it!`;
}

export function getTimeLine(time: LocalTime): string {
  const hour = getHour(time);
  if (hour < 7) return 'I love the quiet hours.';
  if (hour < 10) return 'Right after my big stretch.';
  if (hour < 13) return 'A slow morning. My favorite.';
  return 'Morning is whenever you say.';
}
