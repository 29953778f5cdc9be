// Fails if a Swift file has a syntax error. It cannot find type errors, which need Xcode.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

const GRAMMAR_PATH = createRequire(import.meta.url).resolve(
  '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
);

function findSwiftFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.swift'))
    .map((path) => join(directory, path));
}

/** The innermost node that holds the first error under `node`. */
function findErrorNode(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
}

const directories = process.argv.slice(2);
const paths = directories.flatMap(findSwiftFiles);
if (paths.length === 0) throw new Error(`found no Swift file in [${directories.join(', ')}]`);

await Parser.init();
const parser = new Parser().setLanguage(await Language.load(GRAMMAR_PATH));
for (const path of paths) {
  const { rootNode } = parser.parse(readFileSync(path, 'utf8'));
  if (!rootNode.hasError) continue;
  const { row, column } = findErrorNode(rootNode).startPosition;
  console.error(`${path}:${row + 1}:${column + 1}: syntax error`);
  process.exitCode = 1;
}
console.log(`Parsed ${paths.length} Swift files`);
