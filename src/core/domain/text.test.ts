import { createTextSchema, truncateText } from './text';

const FAMILY_EMOJI = '👨‍👩‍👧';

it('truncates between characters', () => {
  expect(truncateText(`a${FAMILY_EMOJI}b`, 2)).toBe(`a${FAMILY_EMOJI}`);
});

it('counts an emoji sequence as one character toward a limit', () => {
  expect(createTextSchema(2).safeParse(FAMILY_EMOJI.repeat(2)).success).toBe(true);
});

it('names the limit when text is too long', () => {
  const result = createTextSchema(2000).safeParse('a'.repeat(2001));
  expect(result.error.issues[0].message).toBe('Keep it to 2,000 characters or fewer.');
});

it('treats whitespace as empty', () => {
  expect(createTextSchema(10, 'Required').safeParse('  \n').error.issues[0].message).toBe(
    'Required',
  );
});
