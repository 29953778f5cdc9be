import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

/** Ruled out on every screen. */
const FORBIDDEN_WORDS = /\b(streaks?|missed|overdue)\b/i;
/** Also ruled out in the pet's lines: lateness, failure, blame and money. */
const FORBIDDEN_PET_WORDS =
  /\b(late|behind(?! the ears)|fail\w*|forg[eo]t\w*|lazy|guilt\w*|sorry|should|disappoint\w*|in a row|days ago|been gone|money|pay\w*|price|buy|subscri\w+|membership|trial)\b|[$€£]/i;

const sourcePaths = readdirSync('src', { recursive: true })
  .filter((path) => /\.tsx?$/.test(path) && !/\.test\./.test(path))
  .map((path) => `src/${path}`);
const linePaths = sourcePaths.filter((path) => path.endsWith('-lines.ts'));

/** String literals, template text and JSX text that hold a space or start with a capital letter. */
function extractTexts(path) {
  const texts = [];
  function visitNode(node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
      texts.push(node.text);
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest));
  return texts.filter((text) => /^[A-Z]|\s/.test(text));
}

it('has no text with a word that is ruled out on screen', () => {
  expect(sourcePaths.flatMap(extractTexts).filter((text) => FORBIDDEN_WORDS.test(text))).toEqual(
    [],
  );
});

it('has no pet line about lateness, failure or money', () => {
  const lines = linePaths.flatMap(extractTexts);
  expect(lines.length).toBeGreaterThan(100);
  expect(lines.filter((line) => FORBIDDEN_PET_WORDS.test(line))).toEqual([]);
});
