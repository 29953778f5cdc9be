import type { LocalTime } from '@/core/domain/local-date';
import type { Mood } from '@/core/domain/mood';
import { DEFAULT_PET_NAME, petNameInputSchema } from '@/core/domain/pet';
import type { PetReaction } from '@/features/pet';
import {
  EMPTY_NAME_LINE,
  getNameLine,
  getTimeLine,
  LONG_NAME_LINE,
  PERMISSION_LINE,
} from './welcome-lines';

/** What the pet shows for the current answer. A reaction's `id` changes with the answer. */
export interface PetResponse {
  mood: Mood;
  speech: string;
  reaction?: PetReaction;
}

export const PERMISSION_RESPONSE: PetResponse = {
  mood: 'glowing',
  speech: PERMISSION_LINE,
  reaction: { id: 'permission', kind: 'greeting' },
};

export function getNameResponse(text: string): PetResponse {
  const { data: name } = petNameInputSchema.safeParse(text);
  if (name === undefined) {
    return { mood: 'calm', speech: text.trim() ? LONG_NAME_LINE : EMPTY_NAME_LINE };
  }
  return {
    mood: 'happy',
    speech: getNameLine(name),
    reaction: { id: `name-${name}`, kind: name === DEFAULT_PET_NAME ? 'greeting' : 'petting' },
  };
}

export function getTimeResponse(time: LocalTime): PetResponse {
  return {
    mood: 'happy',
    speech: getTimeLine(time),
    reaction: { id: `time-${time}`, kind: 'petting' },
  };
}
