import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const BANNED_WORD_PATTERN =
  /\b(hoarders?|junk|mess(es|y|ier|iest|iness)?|filth(y|iest)?|squalor|squalid|dirt(y|ier|iest)|laz(y|iness)|overdue|just\s+throw)\b/i;

/** Returns the string literals, template text and JSX text of a module. */
function listTexts(fileName: string, source: string): string[] {
  const texts: string[] = [];
  function visitNode(node: ts.Node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      texts.push(node.text);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest));
  return texts;
}

function findViolations(fileName: string, source: string): string[] {
  return listTexts(fileName, source)
    .filter((text) => BANNED_WORD_PATTERN.test(text))
    .map((text) => `${fileName}: ${text.trim()}`);
}

function readProjectFile(fileName: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, fileName), 'utf8');
}

function listSourceFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.join(directory, fileName));
}

describe('member-facing text', () => {
  it.each(['src', 'app'])('contains no banned word in %s', (directory) => {
    const fileNames = listSourceFiles(directory);

    const violations = fileNames.flatMap((name) => findViolations(name, readProjectFile(name)));

    expect(fileNames).not.toEqual([]);
    expect(violations).toEqual([]);
  });

  it('contains no banned word in the permission texts of app.json', () => {
    expect(readProjectFile('app.json')).not.toMatch(BANNED_WORD_PATTERN);
  });
});

describe('findViolations', () => {
  it.each([
    ['a string literal', "const title = 'What a Mess';"],
    ['a template literal', 'const title = `${count} goals overdue`;'],
    ['JSX text with a line break', 'const text = <Text>Just\n  throw it away</Text>;'],
    ['a JSX attribute', 'const card = <Card title="For hoarders" />;'],
  ])('reports a banned word in %s', (_, source) => {
    expect(findViolations('example.tsx', source)).toHaveLength(1);
  });

  it('ignores identifiers and longer words', () => {
    expect(findViolations('example.ts', "const options = { lazy: 'a message' };")).toEqual([]);
  });
});
