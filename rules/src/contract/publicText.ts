import { text } from './fields';

/** Text that anyone will be able to read for good. */
export const publicText = (minLength: number, maxLength: number) => text(minLength, maxLength);
