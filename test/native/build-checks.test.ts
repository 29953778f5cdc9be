import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPrivacyManifest } from '../../config/privacy-manifest';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'pet-do-list-check-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function runScript(name: string, files: Record<string, string>) {
  for (const [path, text] of Object.entries(files)) writeFileSync(join(directory, path), text);
  const args = ['--liftoff-only', `scripts/${name}.mjs`, directory];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

function checkBundle(sources: string[]) {
  return runScript('check-bundle', {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc' } } }),
    'index.hbc': 'x'.repeat(1200),
    'index.hbc.map': JSON.stringify({ sources }),
  });
}

describe('check-swift', () => {
  it('names the line of a syntax error', () => {
    expect(runScript('check-swift', { 'Broken.swift': 'let a = 1\nlet b = (2\n' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Broken.swift:2:'),
    });
  });

  it('fails when it finds no Swift file', () => {
    expect(runScript('check-swift', {}).stderr).toContain('found no Swift file');
  });
});

describe('check-bundle', () => {
  it('prints the size of a bundle of production code', () => {
    expect(checkBundle(['/index.tsx', '/node_modules/library/dev/index.js'])).toMatchObject({
      status: 0,
      stdout: 'iOS bytecode: 1,200 bytes from 2 source files\n',
    });
  });

  it.each(['/dev/mail.fake.ts', '/test/builders.ts'])('fails on %s', (path) => {
    expect(checkBundle(['/index.tsx', path])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(path),
    });
  });

  it('fails when the source paths are not relative to the project root', () => {
    expect(checkBundle(['/project/index.tsx', '/project/dev/mail.fake.ts']).status).toBe(1);
  });
});

it('declares no collected data in a build with no analytics URL', () => {
  expect(createPrivacyManifest(undefined).NSPrivacyCollectedDataTypes).toEqual([]);
});
