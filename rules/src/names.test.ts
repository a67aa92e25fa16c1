import { expect, test } from 'vitest';
import { defaultNames, initialOf, isDefaultName } from './names';

test('an initial is a whole character that shows', () => {
  const names = ['élan', '🇲🇦🇫🇷 Club', '🏃🏽\u200d♀\ufe0f Fast', '\u200f\u3164 عداء'];
  expect(names.map(initialOf)).toEqual(['É', '🇲🇦', '🏃🏽\u200d♀\ufe0f', 'ع']);
});

test('a default name is told from a chosen one', () => {
  expect([defaultNames(9_425_207).displayName, 'Runner 1', 'Road Runner'].map(isDefaultName)).toEqual([
    true,
    false,
    false,
  ]);
});
