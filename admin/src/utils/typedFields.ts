import { toLatinDigits } from '@charity/rules/digits';
import type { Parsed } from '@charity/rules/fund/typedNumbers';
import { z } from 'zod';

/** A field read by one of the fund's parsers. It yields a plain decimal string. */
export const parsedBy = (parse: (typed: string) => Parsed) =>
  z.string().transform((typed, context) => {
    const parsed = parse(typed);
    if (parsed.ok) return parsed.value;
    context.addIssue(parsed.message);
    return z.NEVER;
  });

/** Lets a field be left empty, in which case it yields `empty`. */
export const orEmpty = <Output, const Empty>(field: z.ZodType<Output, string>, empty: Empty) =>
  z.string().transform((typed, context): Output | Empty => {
    if (typed.trim() === '') return empty;
    const parsed = field.safeParse(typed);
    parsed.error?.issues.forEach(({ message }) => context.addIssue(message));
    return parsed.success ? parsed.data : z.NEVER;
  });

export const wholeNumber = z
  .string()
  .overwrite((typed) => toLatinDigits(typed).replace(/\s|%\s*$/g, ''))
  .regex(/^\d{1,9}$/, 'Enter a whole number, in digits only.')
  .transform(Number);

/** With a point or a comma before its decimals. */
export const decimalNumber = z
  .string()
  .overwrite((typed) => toLatinDigits(typed).replace('٫', '.').trim())
  .regex(/^(\d{1,9}([.,]\d*)?|[.,]\d+)$/, 'Enter a number, such as 0.5.')
  .transform((typed) => Number(typed.replace(',', '.')));
