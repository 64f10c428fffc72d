import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadMessages } from '../../locales/index.js';
import { flattenMessages } from './flattenMessages.js';

function readSources(directories) {
  return directories
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => join(directory, name)))
    .filter((path) => path.endsWith('.js') && !/node_modules|locales/.test(path))
    .map((path) => readFileSync(path, 'utf8'));
}

function findMatches(sources, pattern) {
  return [...new Set(sources.flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1])))];
}

function compileKeyTemplate(template) {
  return new RegExp(`^${template.replace(/\$\{.+?\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`);
}

/** Finds the reasons that are passed to an error, listed in a table, or returned by a `get...RefusalReason` rule. */
function findErrorReasons(sources) {
  const ruleSources = sources.filter((source) => /function \w+RefusalReason/.test(source));
  const reasonTables = findMatches(sources, /const (?:\w+_REFUSAL_REASONS|REASONS_BY_\w+) = \{([^}]+)\}/g);
  return [
    ...findMatches(sources, /(?:RefusalError\(|ServiceError\(|\breason:)\s*'(\w+)'/g),
    ...findMatches(ruleSources, /(?:return|\?|null :) '(\w+_\w+)'/g),
    ...findMatches(reasonTables, /: '(\w+)'/g),
  ];
}

const messages = loadMessages('en');
const definedKeys = Object.keys(flattenMessages(messages));
const areaPattern = `(?:${Object.keys(messages).join('|')})`;
const appSources = readSources(['app', 'components', 'context', 'hooks']);
const literalKeys = findMatches(appSources, new RegExp(`['"](${areaPattern}\\.[\\w.-]+)['"]`, 'g'));
const keyPatterns = findMatches(appSources, new RegExp(`\`(${areaPattern}\\.[^\`\\s]*\\$[^\`]+)\``, 'g')).map(
  compileKeyTemplate,
);

test('every key that the app names is defined', () => {
  expect(literalKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test('every key template that the app uses matches a defined key', () => {
  expect(keyPatterns.filter((pattern) => !definedKeys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every defined key is used', () => {
  const isUsed = (key) => literalKeys.includes(key) || keyPatterns.some((pattern) => pattern.test(key));

  expect(definedKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test('the translated error reasons are exactly those that the server and the services raise', () => {
  const reasons = new Set(findErrorReasons(readSources(['functions', 'services'])));

  expect(Object.keys(messages.errors).sort()).toEqual([...reasons].sort());
});
