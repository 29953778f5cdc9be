import { feedbackInputSchema, restoreClearedMessage } from './feedback-draft';

function getError(message: string): string | undefined {
  return feedbackInputSchema.safeParse({ category: 'idea', message }).error?.issues[0].message;
}

describe('feedbackInputSchema', () => {
  it('rejects a message of only white space', () => {
    expect(getError(' \n ')).toBe('Write a few words first.');
  });

  it('accepts 2,000 emoji', () => {
    expect(getError('👩‍👩‍👧'.repeat(2000))).toBeUndefined();
  });

  it('rejects 2,001 characters', () => {
    expect(getError('a'.repeat(2001))).toBe('Keep it to 2,000 characters or fewer.');
  });
});

describe('restoreClearedMessage', () => {
  it('keeps text that was typed after clearing', () => {
    expect(restoreClearedMessage({ category: 'bug', message: 'New' }, 'Old')).toEqual({
      category: 'bug',
      message: 'Old\n\nNew',
    });
  });
});
