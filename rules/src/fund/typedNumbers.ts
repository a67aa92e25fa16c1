import { toLatinDigits } from '../digits';
import { CURRENCY_SIGNS, digitsOf, fromDecimal, toDecimal, type Currency } from './money';
import { RATE_DIGITS, WHOLE_RATE } from './pool';

/** `value` is a plain decimal string. */
export type Parsed = { ok: true; value: string } | { ok: false; message: string };

const MAX_WHOLE_DIGITS = 12;
const refuse = (message: string): Parsed => ({ ok: false, message });

// Thousands in threes, or in twos before the last three as in India.
const GROUPED = /^[1-9]\d{0,2}([ .,'])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function tidy(typed: string): string {
  return toLatinDigits(typed)
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g, '')
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function splitAtDecimalMark(text: string, digits: number): [whole: string, fraction: string] {
  const [, whole = text, mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const marksThousands = whole.includes(mark) || (digits === 0 && GROUPED.test(text));
  return marksThousands ? [text, ''] : [whole || '0', fraction];
}

function parseDecimal(text: string, digits: number, example: string): Parsed {
  if (/^[-−–(]/.test(text)) return refuse('This cannot be negative.');
  if (!/\d/.test(text)) return refuse(`Enter a number, such as ${example}.`);
  const [whole, fraction] = splitAtDecimalMark(text, digits);
  if (!/^\d+$/.test(whole) && !GROUPED.test(whole)) {
    return refuse(`"${text}" is not a number. Write it like ${example}.`);
  }
  const wholeDigits = whole.replace(/\D/g, '');
  const decimals = fraction.replace(/0+$/, '');
  if (wholeDigits.length > MAX_WHOLE_DIGITS) return refuse('This number is too large.');
  if (decimals.length > digits) {
    return refuse(digits === 0 ? 'This currency has no decimals.' : `Use at most ${digits} decimals.`);
  }
  return { ok: true, value: toDecimal(BigInt(wholeDigits + decimals.padEnd(digits, '0')), digits) };
}

/** Reads "1234.56", "1 234,56", "1,234.56" or "€1234", and refuses to guess at "1,234". */
export function parseAmount(typed: string, currency: Currency): Parsed {
  const digits = digitsOf(currency);
  const text = tidy(typed);
  const unit = /[$£¥€₹₺₦]|[a-z]{3,}/i.exec(text)?.[0];
  const ownUnits = [currency, CURRENCY_SIGNS[currency], ...(currency === 'EUR' ? ['EURO', 'EUROS'] : [])];
  if (unit && /\d/.test(text) && !ownUnits.includes(unit.toUpperCase())) {
    return refuse(`Amounts here are in ${currency}, not "${unit}".`);
  }
  // The French "12€50" has its sign in place of the decimal mark.
  const figure = (unit ? text.replace(/^([\d ]+)€ ?(\d\d)$/, '$1,$2').replace(unit, ' ') : text).trim();

  // Where a currency has three decimals, "1.234" is its plain form.
  const unclear = digits === 3 ? /^([1-9]\d{0,2})(,)(\d{3})$/ : /^([1-9]\d{0,2})([.,])(\d{3})$/;
  const [, head, mark, tail] = (digits > 0 && unclear.exec(figure)) || [];
  if (head && tail) {
    return refuse(
      `"${figure}" is ambiguous: the ${mark === ',' ? 'comma' : 'point'} could mark thousands or decimals. ` +
        `Write ${head}${tail} or ${head}.${tail.slice(0, digits)}.`,
    );
  }
  return parseDecimal(figure, digits, toDecimal(123_456n, digits));
}

/** Reads "12.5", "12,5" or "12.5 %" as "12.5". */
export function parsePercent(typed: string): Parsed {
  const parsed = parseDecimal(tidy(typed).replace(/^[%٪] ?| ?[%٪]$/, ''), RATE_DIGITS, '12.5');
  if (!parsed.ok) return parsed;
  if (fromDecimal(parsed.value, RATE_DIGITS) > WHOLE_RATE) return refuse('Use a percentage from 0 to 100.');
  return { ok: true, value: parsed.value.replace(/\.?0*$/, '') };
}
