import { globSync, readFileSync } from 'node:fs';
import { errors } from '#core/contract/errors.ts';
import * as en from './en';
import * as fr from './fr';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const english = new Map(flatten(en));
const french = new Map(flatten(fr));
const keys = [...english.keys()];

const source = globSync('{app,core,client,dev/local}/**/*.{ts,tsx}')
  .filter((path) => !/\.test\.|i18n.(en|fr)./.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const errorCodeIn = (key) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1];
const placeholders = (text = '') => [...new Set(text.match(/{{(?!count)\w+/g))].sort().join();

test('French has exactly the keys that English has, and none is empty', () => {
  expect([...french.keys()].sort()).toEqual([...keys].sort());
  expect([...english, ...french].filter(([, text]) => !text.trim())).toEqual([]);
});

test('a French text fills in the same values as the English one', () => {
  const differs = (key) => placeholders(english.get(key)) !== placeholders(french.get(key));
  expect(keys.filter(differs)).toEqual([]);
});

test('a text that counts has both a singular and a plural', () => {
  const stems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(stems('_one')).toEqual(stems('_other'));
});

test('French punctuation never starts a line, and apostrophes are curly', () => {
  expect([...french].filter(([, text]) => / [?!:;»]|« |'/.test(text))).toEqual([]);
});

test('every key is used', () => {
  // A key such as `people.reveal.${hidden}` stands for whatever fills its gaps.
  const patterns = [...source.matchAll(/`([a-z]+\.[\w.-]*\${[^`]*)`/g)].map(
    ([, key]) =>
      new RegExp(
        `^${key
          .split(/\${[^}]*}/)
          .map(RegExp.escape)
          .join('[\\w-]+')}$`,
      ),
  );
  const isUsed = (key) => {
    const code = errorCodeIn(key);
    if (code && (code in errors || source.includes(`'${code}'`))) return true;
    return source.includes(`'${key}'`) || patterns.some((pattern) => pattern.test(key));
  };
  expect(keys.filter((key) => !isUsed(key.replace(/_(zero|one|other)$/, '')))).toEqual([]);
});

test('every error code is translated, by one feature', () => {
  const translated = keys.map(errorCodeIn).filter(Boolean);
  const codes = [...Object.keys(errors), 'offline', 'timeout'];
  expect(codes.filter((code) => !translated.includes(code))).toEqual([]);
  expect(translated.filter((code, index) => translated.indexOf(code) !== index)).toEqual([]);
});
