// Prints the size of the exported iOS bytecode, and fails if it holds development or test code.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Source paths are relative to the project root. */
const EXCLUDED_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\/|^\/?(app|src)\/.*\.test\.tsx?$/;
const ENTRY_POINT_PATTERN = /^\/?index\.tsx$/;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const outputDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = readJson(join(outputDirectory, 'metadata.json'));
const bundlePath = join(outputDirectory, fileMetadata.ios.bundle);
const { sources } = readJson(`${bundlePath}.map`);

if (!sources.some((path) => ENTRY_POINT_PATTERN.test(path))) {
  throw new Error(`${bundlePath}.map must list index.tsx relative to the project root`);
}
const excludedSources = sources.filter((path) => EXCLUDED_SOURCE_PATTERN.test(path));
if (excludedSources.length > 0) {
  throw new Error(`${bundlePath} holds development or test code: ${excludedSources.join(', ')}`);
}
const byteCount = statSync(bundlePath).size.toLocaleString('en-US');
console.log(`iOS bytecode: ${byteCount} bytes from ${sources.length} source files`);
