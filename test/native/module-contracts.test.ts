import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

interface Contract {
  moduleName: string;
  /** Parameter names by function name. */
  functions: Record<string, string[]>;
  events: string[];
  /** Field names by record name. The name of an optional field ends in `?`. */
  records: Record<string, string[]>;
}

function findMatches(text: string, pattern: RegExp): string[][] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}

function readSwiftSource(moduleDirectory: string): string {
  const directory = join(moduleDirectory, 'ios');
  return readdirSync(directory)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => readFileSync(join(directory, name), 'utf8'))
    .join('\n');
}

function readSwiftContract(moduleDirectory: string): Contract {
  const source = readSwiftSource(moduleDirectory);
  const constants = Object.fromEntries(findMatches(source, /let (\w+) = "(\w+)"/g));
  const functions = findMatches(source, /Function\("(\w+)"\) \{\s*\(([^)]*)\)/g).map(
    ([name, parameters]) => [name, findMatches(parameters, /(\w+): (?!Promise)/g).flat()],
  );
  const records = findMatches(source, /struct (\w+): Record \{([^}]*)\}/g).map(([name, body]) => [
    name,
    findMatches(body, /@Field\s+var (\w+): [\w[\]]+(\??)/g).map((parts) => parts.join('')),
  ]);
  return {
    moduleName: findMatches(source, /\bName\("(\w+)"\)/g)[0][0],
    functions: Object.fromEntries(functions),
    events: findMatches(source, /\bEvents\(([^)]*)\)/g)
      .flatMap(([list]) => findMatches(list, /(\w+)/g).flat())
      .map((name) => constants[name] ?? name),
    records: Object.fromEntries(records),
  };
}

function getMemberName(member: ts.TypeElement): string {
  return member.name.getText() + (member.questionToken ? '?' : '');
}

function readTypeScriptContract(moduleDirectory: string): Contract {
  const source = readFileSync(join(moduleDirectory, 'index.ts'), 'utf8');
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const moduleClass = statements.find(ts.isClassDeclaration);
  const eventsType = moduleClass.heritageClauses[0].types[0].typeArguments?.find(
    ts.isTypeLiteralNode,
  );
  const functions = moduleClass.members
    .filter(ts.isMethodDeclaration)
    .map(({ name, parameters }) => [name.getText(), parameters.map(({ name }) => name.getText())]);
  const records = statements
    .filter(ts.isInterfaceDeclaration)
    .map(({ name, members }) => [name.text, members.map(getMemberName)]);
  return {
    moduleName: findMatches(source, /requireNativeModule<\w+>\('(\w+)'\)/g)[0][0],
    functions: Object.fromEntries(functions),
    events: eventsType?.members.map(getMemberName) ?? [],
    records: Object.fromEntries(records),
  };
}

describe.each([
  { directory: 'modules/billing', name: 'Billing', events: ['onTransactionUpdate'] },
  { directory: 'modules/reminder-details', name: 'ReminderDetails', events: [] },
])('$directory', ({ directory, name, events }) => {
  const swift = readSwiftContract(directory);
  const typeScript = readTypeScriptContract(directory);

  it('has the same module name on both sides', () => {
    expect([swift.moduleName, typeScript.moduleName]).toEqual([name, name]);
  });

  it('has the same events on both sides', () => {
    expect([swift.events, typeScript.events]).toEqual([events, events]);
  });

  it('has the same functions and parameters on both sides', () => {
    expect(swift.functions).not.toEqual({});
    expect(swift.functions).toEqual(typeScript.functions);
  });

  it('has the same records and fields on both sides', () => {
    expect(swift.records).not.toEqual({});
    expect(swift.records).toEqual(typeScript.records);
  });

  it('registers the class that the Swift source defines', () => {
    const config = JSON.parse(readFileSync(join(directory, 'expo-module.config.json'), 'utf8'));
    const classNames = findMatches(readSwiftSource(directory), /class (\w+): Module\b/g).flat();
    expect(config.apple.modules).toEqual(classNames);
  });
});
