import type { Task } from './task';

/** The Combining Diacritical Marks block. Marks of other scripts distinguish letters, so they stay. */
const DIACRITICS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’‛ʼʻ`´′＇]/g;

/** Lowercase letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accents and apostrophe style. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

// Tasks are immutable, so an edit produces a new key.
const searchTextCache = new WeakMap<Task, string>();

function getSearchText(task: Task): string {
  const cachedText = searchTextCache.get(task);
  if (cachedText !== undefined) return cachedText;
  const text = normalizeSearchText(`${task.title}\n${task.notes ?? ''}`);
  searchTextCache.set(task, text);
  return text;
}

/** A predicate for tasks whose title or notes contain every word of `query`, in any order. */
export function createSearchPredicate(query: string): (task: Task) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (task) => words.every((word) => getSearchText(task).includes(word));
}
