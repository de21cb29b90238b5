import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as de from '../de';
import * as en from '../en';

/** The app signs out or opens the conflict screen instead of showing a message. */
const UNDISPLAYED_ERROR_CODES = new Set(['unauthenticated', 'version_conflict']);

/** Matches the first argument of an error's constructor, after any status, or a body's `code`. */
const SERVER_ERROR_PATTERN =
  /(?:(?:ApiError|RuleViolationError|super\(\)\.__init__)\(\s*(?:\d{3},\s*)?|"code": )"([a-z_]+)"/g;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listKeys(language) {
  return flattenTexts(language)
    .map(([key]) => key)
    .sort();
}

function listPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenTexts(language)
      // Each language picks its own parts of a date.
      .filter(([key]) => !key.startsWith('common.datePatterns.'))
      .map(([key, text]) => [key, new Set(text.match(/\{\{.*?\}\}/g))]),
  );
}

function readSources(directory, filePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => filePattern.test(filePath) && !filePath.includes('__tests__'))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
    .join('\n');
}

function listServerErrorCodes() {
  const matches = readSources('server/src', /\.py$/).matchAll(SERVER_ERROR_PATTERN);
  return [...matches].map(([, code]) => code);
}

function listTranslatedErrorCodes() {
  return listKeys(en).flatMap((key) => key.match(/^\w+\.errors\.(\w+)$/)?.[1] ?? []);
}

it('has the same keys in both languages', () => {
  expect(listKeys(de)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholdersByKey(de)).toEqual(listPlaceholdersByKey(en));
});

it('has no key that the source does not read, by name, template or parent object', () => {
  const source = readSources('src', /\.tsx?$/);
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`}]+\}[\w.]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.+\}/, String.raw`\w+`)}$`),
  );

  const unusedKeys = listKeys(en)
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !key.includes('.errors.') && !source.includes(`'${key}'`))
    .filter((key) => !source.includes(`'${key.replace(/\.\w+$/, '')}', { returnObjects: true }`))
    .filter((key) => !templatePatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

describe('error codes', () => {
  it('finds each form in which the server declares a code', () => {
    expect(listServerErrorCodes()).toEqual(
      expect.arrayContaining(['entry_locked', 'invalid_code', 'session_overlap', 'unavailable']),
    );
  });

  it('translates every code that the server can return', () => {
    const translatedCodes = new Set(listTranslatedErrorCodes());

    const missingCodes = listServerErrorCodes().filter(
      (code) => !translatedCodes.has(code) && !UNDISPLAYED_ERROR_CODES.has(code),
    );

    expect(missingCodes).toEqual([]);
  });

  it('translates no code twice', () => {
    const codes = listTranslatedErrorCodes();

    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });

  it('translates no code that neither the server nor the app produces', () => {
    const source = readSources('server/src', /\.py$/) + readSources('src', /\.tsx?$/);

    const unusedCodes = listTranslatedErrorCodes().filter(
      (code) => !new RegExp(`['"\`]${code}['":]`).test(source),
    );

    expect(unusedCodes).toEqual([]);
  });
});
