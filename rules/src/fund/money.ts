import { formatInteger, NUMBER_MARKS, type Language } from '../format';

// ISO 4217 minor units. A table rather than Intl, whose answer varies by runtime: statements must not.
// prettier-ignore
const DIGITS = {
  EUR: 2, GBP: 2, USD: 2, CAD: 2, AUD: 2, CHF: 2, SEK: 2, NOK: 2, DKK: 2, TRY: 2, MAD: 2, DZD: 2, EGP: 2,
  SAR: 2, AED: 2, QAR: 2, PKR: 2, INR: 2, BDT: 2, MYR: 2, IDR: 2, SGD: 2, NGN: 2, ZAR: 2,
  TND: 3, KWD: 3, BHD: 3, OMR: 3, JOD: 3,
  XOF: 0, XAF: 0, JPY: 0,
} as const;

export type Currency = keyof typeof DIGITS;
export const CURRENCIES = Object.keys(DIGITS) as [Currency, ...Currency[]];
export const CURRENCY_SIGNS: Partial<Record<Currency, string>> = { EUR: '€', GBP: '£', USD: '$' };

export const digitsOf = (currency: Currency): number => DIGITS[currency];

/** "12.5" with two digits is 1250n. */
export function fromDecimal(decimal: string, digits: number): bigint {
  const [, whole, fraction = ''] = /^(\d+)(?:\.(\d+))?$/.exec(decimal) ?? [];
  if (whole === undefined || fraction.length > digits) {
    throw new RangeError(`"${decimal}" is not a number with at most ${digits} decimals.`);
  }
  return BigInt(whole + fraction.padEnd(digits, '0'));
}

/** 1250n with two digits is "12.50". */
export function toDecimal(units: bigint, digits: number): string {
  const padded = String(units).padStart(digits + 1, '0');
  return digits === 0 ? padded : `${padded.slice(0, -digits)}.${padded.slice(-digits)}`;
}

/** Amounts are decimal strings everywhere but inside a sum, where they are whole minor units. */
export const toMinor = (amount: string, currency: Currency) => fromDecimal(amount, DIGITS[currency]);
export const toAmount = (minor: bigint, currency: Currency) => toDecimal(minor, DIGITS[currency]);

export function sumAmounts(amounts: string[], currency: Currency): string {
  const minor = amounts.reduce((sum, amount) => sum + toMinor(amount, currency), 0n);
  return toAmount(minor, currency);
}

export const isZero = (amount: string): boolean => !/[1-9]/.test(amount);

function formatDecimal(decimal: string, language: Language): string {
  const [whole, fraction] = decimal.split('.');
  return formatInteger(Number(whole), language) + (fraction ? NUMBER_MARKS[language].decimal + fraction : '');
}

/** "€1,234.56" or "1 234,56 €". Every decimal given is kept, so an unrounded share reads as it is. */
export function formatMoney(amount: string, currency: Currency, language: Language): string {
  const figure = formatDecimal(amount, language);
  const sign = CURRENCY_SIGNS[currency];
  if (language === 'fr') return `${figure}\u00a0${sign ?? currency}`;
  return sign ? sign + figure : `${currency}\u00a0${figure}`;
}

/** A percentage such as "12.5" as "12.5%" or "12,5 %". */
export function formatRate(percent: string, language: Language): string {
  return formatDecimal(percent, language) + NUMBER_MARKS[language].percent;
}
