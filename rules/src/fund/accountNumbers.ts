import cardValidator from 'card-validator';
import { countrySpecs, isValidBBAN, isValidIBAN } from 'ibantools';
import { toLatinDigits } from '../digits';
import { withoutInvisibles } from '../invisibles';

const GAP = String.raw`[\s._/·-]`;
const withoutGaps = (text: string) => text.replace(new RegExp(GAP, 'g'), '').toUpperCase();
const digitCount = (text: string) => text.replace(/\D/g, '').length;

/** Each stretch that starts where `start` matches and goes on for so many letters and digits, whatever their spacing. */
function stretches(text: string, start: RegExp, lengthOf: (head: string) => number | undefined): string[] {
  return [...text.matchAll(start)].flatMap(({ 0: head, index }) => {
    const length = lengthOf(head);
    if (!length) return [];
    return new RegExp(`^(?:${GAP}*[a-z\\d]){${length}}(?!\\d)`, 'i').exec(text.slice(index))?.[0] ?? [];
  });
}

/** Shorter ones are too like a reference that happens to begin with two capitals. */
const LEAST_MISTYPED_IBAN_LENGTH = 20;

function hasIban(text: string): boolean {
  const specOf = (iban: string) => countrySpecs[iban.slice(0, 2).toUpperCase()];
  const start = new RegExp(`[a-z]{2}(?=${GAP}*\\d${GAP}*\\d)`, 'gi');
  return stretches(text, start, (country) => specOf(country)?.chars).some((written) => {
    const iban = withoutGaps(written);
    // Words such as "by 12 June" begin like one.
    if (digitCount(iban) < iban.length / 2) return false;
    if (isValidIBAN(iban)) return true;
    // One wrong digit fails the checksum, and still gives the account away.
    const isSetOutAsOne = iban.length >= LEAST_MISTYPED_IBAN_LENGTH || /^(\w{4} ){3}/.test(written);
    return (
      /^[A-Z]{2}\d\d/.test(written) &&
      isSetOutAsOne &&
      new RegExp(specOf(iban)?.bban_regexp ?? '^$').test(iban.slice(4))
    );
  });
}

/** A French RIB is bank, branch, account and key: an IBAN without its first four characters. */
const hasRib = (text: string) =>
  stretches(text, /\b\d{4}/g, () => 23).some((rib) => isValidBBAN(withoutGaps(rib), 'FR'));

/**
 * Whole, in fours, as American Express and Diners print them, in halves or in pairs. Fourteen digits in a row are let
 * through: a French charity's SIRET has that length, and the same checksum.
 */
const CARD_LAYOUTS = [
  String.raw`\d{15,19}`,
  String.raw`\d{4}(?:_\d{4}){3}`,
  String.raw`\d{4}(?:_\d{4}){2,3}_\d{3}`,
  String.raw`\d{4}_\d{6}_\d{4,5}`,
  String.raw`\d{8} \d{8}`,
  String.raw`\d\d(?: \d\d){7}`,
].map((layout) => new RegExp(`(?<!\\d)(?=(${layout.replaceAll('_', `${GAP}+`)})(?!\\d))`, 'g'));

const hasCard = (text: string) =>
  CARD_LAYOUTS.flatMap((layout) => [...text.matchAll(layout)]).some(
    ([, card = '']) => cardValidator.number(withoutGaps(card), { luhnValidateUnionPay: true }).isValid,
  );

const LABEL = String.raw`(?:\b(?:iban|bban|rib|ccp|account|acct|acc|a/c|sort code|routing|compte|cpte|konto|card|carte)|حساب|بطاقة)`;
const FILLER = String.raw`(?:[\s:#.°'=(-]|number|num[ée]ro|nummer|num|n[or]?|is|est|bancaire|رقم){0,12}`;
const LABELLED = new RegExp(`${LABEL}${FILLER}((?:[a-z]{2})?\\d[\\d .-]*)`, 'gi');
const DATE = /^(20\d\d[.-]\d\d[.-]\d\d|\d\d?[.-]\d\d?[.-]20\d\d)\b/;
const LEAST_ACCOUNT_DIGITS = 7;

/** Most national account numbers have no checksum, so they are known by the word before them. */
const hasLabelledNumber = (text: string) =>
  [...text.matchAll(LABELLED)].some(
    ([, number = '']) => digitCount(number) >= LEAST_ACCOUNT_DIGITS && !DATE.test(number),
  );

/** A British sort code and account number, unless the code could as well be a date. */
const SORT_CODE_AND_ACCOUNT = /\b(?![0-3]\d-(0[1-9]|1[0-2])-[0-3]\d)\d\d-\d\d-\d\d[\s,/]+\d{8}\b/;

// International transfers are tracked by a UUID, whose digits can look like anything.
const UUID = /\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/gi;

/** Whether a text gives away a bank account or a card. The last few digits of one, as on a receipt, do not. */
export function holdsAccountNumber(typed: string): boolean {
  const text = toLatinDigits(withoutInvisibles(typed))
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(UUID, ',');
  return (
    [hasIban, hasRib, hasCard, hasLabelledNumber].some((has) => has(text)) || SORT_CODE_AND_ACCOUNT.test(text)
  );
}
