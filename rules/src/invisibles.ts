// Unicode's default-ignorable characters, with the control codes and blank symbols that also show nothing.
// They are spelt out, so that the answer does not depend on an engine's own Unicode tables.
const INVISIBLE =
  /[\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffc\u{1bca0}-\u{1bca3}\u{1d159}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;

/**
 * For addresses, codes and searches, which pick such marks up when they are copied. Not for prose or names:
 * Arabic, Persian and emoji need their joiners.
 */
export const withoutInvisibles = (typed: string) => typed.replace(INVISIBLE, '');

export const showsNothing = (typed: string) => withoutInvisibles(typed).trim() === '';
