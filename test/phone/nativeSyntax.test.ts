import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { beforeAll, expect, test } from '@jest/globals';
import { Language, Parser } from 'web-tree-sitter';

import { ROOT } from './expo';

const GRAMMARS = { '.kt': 'kotlin', '.swift': 'swift' };
const sourceFiles = readdirSync(join(ROOT, 'modules'), { recursive: true }).filter((path) => extname(path) in GRAMMARS);

beforeAll(() => Parser.init());

async function parses(source, extension) {
  const grammar = readFileSync(require.resolve(`tree-sitter-wasms/out/tree-sitter-${GRAMMARS[extension]}.wasm`));
  return !new Parser().setLanguage(await Language.load(grammar)).parse(source).rootNode.hasError;
}

test.each(sourceFiles)('%s parses', async (path) => {
  expect(await parses(readFileSync(join(ROOT, 'modules', path), 'utf8'), extname(path))).toBe(true);
});

test.each(Object.keys(GRAMMARS))('the %s grammar notices a missing brace', async (extension) => {
  expect(await parses('class Unfinished {', extension)).toBe(false);
});
