import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';
import { formatCount, formatNumber } from './format';

/** The share of a field's limit from which its counter is shown. */
const COUNTER_THRESHOLD = 0.9;

const LONE_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** A lone surrogate has no UTF-8 encoding: `encodeURIComponent` and Swift's `JSONDecoder` reject it. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, REPLACEMENT_CHARACTER);
}

/** Counts user-perceived characters, so an emoji sequence is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** "1,850 / 2,000", or undefined while `text` is well under `maxLength`. */
export function formatCounterNearLimit(text: string, maxLength: number): string | undefined {
  if (text.length < maxLength * COUNTER_THRESHOLD) return undefined;
  const count = countCharacters(text.trim());
  return `${formatNumber(count)} / ${formatNumber(maxLength)}`;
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
