import fc from 'fast-check';
import { parseMailtoUrl } from '@dev/mail.fake';
import { buildFeedbackMail, buildMailtoUrl } from './feedback-mail';

const DETAILS = '\n\nCategory: Bug\nApp version: 1.2.3';
const URL_FRAGMENTS = [
  '&',
  '%',
  '+',
  '=',
  '?',
  '#',
  ' ',
  '\n',
  '\r\n',
  '%0A',
  '&bcc=a@example.com',
];
const textUnit = fc.oneof(
  fc.constantFrom(...URL_FRAGMENTS, '🐈', '👩‍👩‍👧'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const wellFormedMessage = fc.string({ unit: textUnit, size: 'medium' });
const anyMessage = fc.string({
  unit: fc.oneof(textUnit, fc.constantFrom('\uD83D', '\uDC08')),
  size: 'medium',
});

function buildMail(message: string) {
  return buildFeedbackMail({ category: 'bug', message }, 'feedback@example.com', '1.2.3');
}

function decodeBody(message: string): string {
  return parseMailtoUrl(buildMailtoUrl(buildMail(message))).body;
}

describe('buildFeedbackMail', () => {
  it('holds the category, the trimmed message and the app version', () => {
    expect(buildMail('  It froze.\n')).toEqual({
      recipient: 'feedback@example.com',
      subject: 'Pet Do List feedback: Bug',
      body: 'It froze.\n\nCategory: Bug\nApp version: 1.2.3',
    });
  });

  it('starts with the category while the message is blank', () => {
    expect(buildMail(' ').body).toBe('Category: Bug\nApp version: 1.2.3');
  });

  it('replaces each lone surrogate and keeps the characters around it', () => {
    expect(buildMail('a\uDC08b\uD83D🐈\uDC08').body).toBe(`a\uFFFDb\uFFFD🐈\uFFFD${DETAILS}`);
  });
});

describe('buildMailtoUrl', () => {
  it('percent-encodes spaces, "+", "&" and line breaks', () => {
    const mail = { recipient: 'pet+app@example.com', subject: 'A b', body: '1+1 & 5%\nok' };
    expect(buildMailtoUrl(mail)).toBe(
      'mailto:pet%2Bapp@example.com?subject=A%20b&body=1%2B1%20%26%205%25%0Aok',
    );
  });

  it('keeps any well-formed message unchanged', () => {
    fc.assert(
      fc.property(wellFormedMessage, (text) => {
        expect(decodeBody(`<${text}>`)).toBe(`<${text}>${DETAILS}`);
      }),
    );
  });

  it('keeps any message as UTF-8 represents it', () => {
    fc.assert(
      fc.property(anyMessage, (text) => {
        expect(decodeBody(`<${text}>`)).toBe(Buffer.from(`<${text}>${DETAILS}`).toString());
      }),
    );
  });

  it('lets no message add or change a header', () => {
    fc.assert(
      fc.property(anyMessage, (message) => {
        expect(buildMailtoUrl(buildMail(message))).toMatch(
          /^mailto:feedback@example\.com\?subject=Pet%20Do%20List%20feedback%3A%20Bug&body=[^&?#=\s]+$/,
        );
      }),
    );
  });
});
