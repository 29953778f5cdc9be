export type PhraseKind = 'repeat' | 'date' | 'time';

export interface Phrase {
  kind: PhraseKind;
  /** Lowercase, without a leading preposition. */
  text: string;
  start: number;
  end: number;
}

export const WEEKDAY_PATTERN =
  '(?:sun(?:day)?|mon(?:day)?|tue(?:s|sday)?|wed(?:nesday)?|thu(?:r|rs|rsday)?|fri(?:day)?|sat(?:urday)?)';
const WEEKDAY_LIST = `${WEEKDAY_PATTERN}s?(?:(?:,? and |,? & |, ?|/| )${WEEKDAY_PATTERN}s?)*`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';
const DAY = `(?:${ORDINAL}|\\d{1,2})`;
const DAY_PART = '(?:morning|afternoon|evening|night)';
const COUNT = '(?:\\d{1,3}|an?|one|two|three|four|five|six|seven|eight|nine|ten)';

/** Only these forms are read. chrono-node alone also reads "may", "sat", "2 hours" and "3/4". */
const PHRASE_PATTERNS: Record<PhraseKind, string[]> = {
  repeat: [
    `(?:every week|weekly) on ${WEEKDAY_LIST}`,
    `(?:every month|monthly) on the ${ORDINAL}`,
    `(?:the )?${ORDINAL} of (?:every|each) month`,
    `every ${WEEKDAY_LIST}(?: ${DAY_PART})?`,
    `every (?:other|\\d{1,3}) (?:days?|weeks?)`,
    `every (?:day|weekday|weekend|week|month|${DAY_PART}|${ORDINAL})`,
    'everyday|daily|weekdays|weekly|monthly',
  ],
  date: [
    `(?:the )?day after tomorrow`,
    `(?:today|tonight|tomorrow|tmrw?)(?: ${DAY_PART})?`,
    `this (?:morning|afternoon|evening|weekend)`,
    `(?:${WEEKDAY_PATTERN},? )?(?:${MONTH}\\.? ${DAY}|(?:the )?${DAY} (?:of )?${MONTH})(?:,? \\d{4})?`,
    `(?:this |next )?${WEEKDAY_PATTERN}(?: next week| ${DAY_PART})?`,
    `next (?:week|month)`,
    `in ${COUNT} (?:minute|min|hour|day|week|month)s?`,
    `(?<=(?:on|by) )the ${ORDINAL}`,
    '\\d{4}-\\d{2}-\\d{2}',
  ],
  time: [
    '\\d{1,2}(?:[:.]\\d{2})? ?(?:[ap]m|[ap]\\.m\\.?)',
    '\\d{1,2}:\\d{2}',
    'noon',
    '(?<=at )\\d{1,2}',
  ],
};

const KINDS: PhraseKind[] = ['repeat', 'date', 'time'];
const PREPOSITION = '(?:(?:due|starting) )?(?:(?:on|by|at) |@ ?)?';
const KIND_GROUPS = KINDS.map((kind) => `(${PHRASE_PATTERNS[kind].join('|')})`).join('|');
const PHRASE_REGEX = new RegExp(
  `(?<=^|\\s)${PREPOSITION}(?:${KIND_GROUPS})(?=$|\\s|[,.!?:;](?:\\s|$))`,
  'gi',
);

/** A word before a phrase that makes it the task's subject or part of a name, not its due date. */
const BLOCKING_PREFIX =
  /(?:^|\s)(?:a|an|the|my|our|your|his|her|their|of|for|about|from|to|than|until|till|since|before|after|last|past|that|every|each|other|and|or|not|is|was|\S+['’]s|ash|black|blue|bowl|casual|cyber|easter|fat|freaky|giving|good|holy|manic|maundy|palm|psychology|ruby|shrove|super|taco|usa) $/i;
/** A phrase followed by any other word describes that word, as in "Sunday roast". */
const ALLOWED_SUFFIX = /^(?:$|[,.!?:;]| (?:[-–—(]|(?:about|at|in|for|re|to|with)\s))/i;
const UNAMBIGUOUS_START = /^(?:tomorrow|tmrw|every|at|on|next) /i;
/** Words that are also ordinary words, names or numbers, and so need a second phrase beside them. */
const AMBIGUOUS_ALONE = /^(?:sun|sat|wed|mon|noon|\d{1,2}:\d{2}|(?:at|by|on) \d{1,2})$/i;
const TITLE_CASE_NAME = /(?:Today|Tonight|Tomorrow|Daily|Weekly|Monthly|Days|Weeks|Hours|Minutes)$/;

function findPhrases(text: string): Phrase[] {
  return [...text.matchAll(PHRASE_REGEX)].flatMap((match) => {
    const [start, end] = [match.index, match.index + match[0].length];
    return KINDS.flatMap((kind, index) => {
      const phraseText = match[index + 1];
      return phraseText ? [{ kind, text: phraseText.toLowerCase(), start, end }] : [];
    });
  });
}

/** Consecutive phrases, such as "tomorrow" and "at 5pm". */
export interface PhraseGroup {
  phrases: Phrase[];
  start: number;
  end: number;
}

function groupPhrases(text: string, phrases: Phrase[]): PhraseGroup[] {
  const groups: PhraseGroup[] = [];
  for (const phrase of phrases) {
    const group = groups.at(-1);
    if (group && /^,? $/.test(text.slice(group.end, phrase.start))) {
      group.phrases.push(phrase);
      group.end = phrase.end;
    } else {
      groups.push({ phrases: [phrase], start: phrase.start, end: phrase.end });
    }
  }
  return groups;
}

function isScheduleGroup(text: string, { phrases, start, end }: PhraseGroup): boolean {
  const [prefix, groupText, suffix] = [
    text.slice(0, start),
    text.slice(start, end),
    text.slice(end),
  ];
  if (BLOCKING_PREFIX.test(prefix) || AMBIGUOUS_ALONE.test(groupText)) return false;
  // "Run 5k in 30 minutes" states a goal.
  if (/^in /i.test(groupText) && /\d/.test(prefix)) return false;
  if (prefix === '') {
    const isUnambiguous = phrases.length > 1 || UNAMBIGUOUS_START.test(`${groupText} `);
    return /^[,:]/.test(suffix) || (isUnambiguous && /^ [a-z]/.test(suffix));
  }
  // "Entertainment Weekly" is a name: an earlier word, other than the first, is capitalized too.
  if (TITLE_CASE_NAME.test(groupText) && / [A-Z].* /.test(prefix + groupText)) return false;
  return ALLOWED_SUFFIX.test(suffix);
}

/** The phrase groups in `text` whose context shows that they are meant as a schedule. */
export function findScheduleGroups(text: string): PhraseGroup[] {
  return groupPhrases(text, findPhrases(text)).filter((group) => isScheduleGroup(text, group));
}
