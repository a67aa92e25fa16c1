import { en } from './en';
import { fr } from './fr';
import { i18n, nameOperator } from './i18n';

const entries = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
  );
const blanks = (tree) =>
  Object.fromEntries(
    entries(tree).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort(),
    ]),
  );

test('French has every English key, with the same blanks to fill', () => {
  expect(blanks(fr)).toEqual(blanks(en));
});

test('a value from a newer server never shows as a raw key', () => {
  expect(i18n.t('common.types.swim')).toBe('Other');
  expect(i18n.t('errors.new_refusal', { defaultValue: 'As the server put it.' })).toBe(
    'As the server put it.',
  );
});

test('texts name the operator once the server has', () => {
  const ask = () => i18n.t('errors.new_refusal', { defaultValue: 'Ask {{operator}}.' });
  expect(ask()).toBe('Ask Charity Run.');
  nameOperator('Example Club');
  expect(ask()).toBe('Ask Example Club.');
});

test('no text is empty', () => {
  expect(entries({ en, fr }).filter(([, text]) => text.trim() === '')).toEqual([]);
});
