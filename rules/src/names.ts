import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { showsNothing } from './invisibles';

/** The names that an account has until its member chooses some. They say nothing of the email address. */
export const defaultNames = (number: number) => ({
  username: `runner_${number}`,
  displayName: `Runner ${number}`,
});

export const isDefaultName = (displayName: string) => /^Runner \d{7}$/.test(displayName);

/** The first character that shows, as a reader counts them: a flag or a family of emoji is one. */
export function initialOf(displayName: string): string {
  for (const character of splitGraphemes(displayName)) {
    if (!showsNothing(character)) return character.toUpperCase();
  }
  return '';
}
