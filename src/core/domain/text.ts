import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';
import { formatCount } from './format';

/** Counts user-perceived characters, so an emoji sequence is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** The first `maxLength` user-perceived characters. Reads no further than that into `text`. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxLength) break;
    characters.push(character);
  }
  return characters.join('');
}

/** Form input that is trimmed and limited to `maxLength`. It is required if `emptyMessage` is given. */
export function createTextSchema(
  maxLength: number,
  emptyMessage?: string,
): z.ZodMiniString<string> {
  const schema = z.string().check(
    z.trim(),
    z.refine(
      (text) => truncateText(text, maxLength) === text,
      `Keep it to ${formatCount(maxLength, 'character')} or fewer.`,
    ),
  );
  return emptyMessage ? schema.check(z.minLength(1, emptyMessage)) : schema;
}
