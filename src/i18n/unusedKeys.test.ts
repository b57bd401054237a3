import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {escapeRegExp, flattenObject} from 'es-toolkit';
import {en} from './en';

const SOURCE_DIRECTORY = join(__dirname, '..');
const PLURAL_SUFFIX = /_(one|other)$/;
const TEMPLATE_PLACEHOLDER = /\$\{[^}]*\}/;

function readAppSource(): string {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path) && !path.startsWith('i18n'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** A key is used if it is a string literal, or matches a template literal such as `errors.${…}`. */
function findUnusedKeys(dictionary: object, source: string): string[] {
  const templatePatterns = (source.match(/(?<=`)\w+\.[^`\n]*(?=`)/g) ?? []).map(
    (template) =>
      new RegExp(`^${template.split(TEMPLATE_PLACEHOLDER).map(escapeRegExp).join('\\w+')}$`),
  );
  return Object.keys(flattenObject(dictionary))
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !source.includes(`'${key}'`) && !source.includes(`"${key}"`))
    .filter((key) => !templatePatterns.some((pattern) => pattern.test(key)));
}

test('findUnusedKeys reports only the key that no literal or template names', () => {
  const dictionary = {form: {title: '', hint: '', count_one: '', levels: {expert: ''}}};
  const source = "t('form.title'); t('form.count'); t(`form.levels.${level}`);";

  expect(findUnusedKeys(dictionary, source)).toEqual(['form.hint']);
});

test('the app uses every dictionary key', () => {
  expect(findUnusedKeys(en, readAppSource())).toEqual([]);
});
