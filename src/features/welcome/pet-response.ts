import type { LocalTime } from '@/core/domain/local-date';
import { DEFAULT_PET_NAME, petNameInputSchema } from '@/core/domain/pet';
import type { PetResponse } from '@/features/pet';
import {
  EMPTY_NAME_LINE,
  getNameLine,
  getTimeLine,
  LONG_NAME_LINE,
  PERMISSION_LINE,
} from './welcome-lines';

// A reaction's `id` changes with the answer, so that each new answer plays it.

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
