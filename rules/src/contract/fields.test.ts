import { expect, test } from 'vitest';
import { email, instant, text } from './fields';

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
