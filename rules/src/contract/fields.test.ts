import { expect, test } from 'vitest';
import { signInCode } from './auth';
import { email, instant, text } from './fields';
import { usernameSearch } from './friends';
import { username } from './me';

test('an instant must fall in the years 2000 to 2999 in UTC', () => {
  const typed = [
    '2000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+05:00',
    '2999-12-31T23:00:00-05:00',
    '0200-01-01T00:00:00Z',
    'soon',
  ];
  expect(typed.map((value) => instant.safeParse(value).success)).toEqual([true, false, false, false, false]);
});

test('text is trimmed, composed and counted in characters', () => {
  expect(text(1, 3).parse('  e\u0301te\u0301 ')).toBe('été');
  expect(text(1, 3).parse('🏃🏃🏃')).toBe('🏃🏃🏃');
  expect(['    ', 'four', 'a\0', '\ud83c'].filter((value) => text(1, 3).safeParse(value).success)).toEqual(
    [],
  );
});

test('an email is trimmed and folded', () => {
  expect(email.parse(' Runner@Example.COM ')).toBe('runner@example.com');
});

test('text made only of characters that show nothing is empty', () => {
  const everyCharacter = Array.from({ length: 0xe1000 }, (_, point) => String.fromCodePoint(point));
  const ignorable = everyCharacter.filter((character) => /\p{Default_Ignorable_Code_Point}/u.test(character));
  const blanks = [...ignorable, '\u2800', '\x85', '\ufffc', ' \u3164 \u200b\n\u202a'];
  expect(blanks.filter((blank) => text(0, 9).parse(blank) !== '')).toEqual([]);
  expect(text(1, 9).safeParse('\u3164').error.issues).toMatchObject([{ message: 'This cannot be empty.' }]);
});

test('the joiners and direction marks of Persian, Arabic and emoji are kept', () => {
  const scotland = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
  const typed = ['می\u200cدوم', '\u200fجري 5\u061c', '🏃\u200d♀\ufe0f', '❤\ufe0f', scotland];
  expect(typed.map((value) => text(1, 20).parse(value))).toEqual(typed);
});

test('an address, a code or a username pasted with invisible marks reads as if typed', () => {
  expect(email.parse('\u202a runner\u200b@example.com\u202c \u200e')).toBe('runner@example.com');
  expect(signInCode.parse('\u200e123\u200b 456\u2069')).toBe('123456');
  expect(username.parse('\u2066@Runner_1\u2069')).toBe('runner_1');
  expect(usernameSearch.parse('\u200f @run\u00ad')).toBe('run');
});
