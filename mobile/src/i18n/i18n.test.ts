import { en } from './en';
import { fr } from './fr';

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

test('no text is empty', () => {
  expect(entries({ en, fr }).filter(([, text]) => text.trim() === '')).toEqual([]);
});
