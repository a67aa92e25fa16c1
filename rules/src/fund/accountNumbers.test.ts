import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdsAccountNumber } from './accountNumbers';

// These are the banks' and card networks' own published examples.
test.each([
  'FR7630006000011234567890189',
  'Virement vers FR76 3000 6000 0112 3456 7890 189 le 8 janvier',
  'fr76-3000-6000-0112-3456-7890-189',
  'FR76\u00a03000\u202f6000\u200b0112\n3456 7890 189',
  'FR 76 30006 00001 12345678901 89',
  'FR76 3000 6000 0112 3456 7890 180',
  'IBANDE89370400440532013000BICCOBADEFFXXX',
  'ＤＥ８９３７０４００４４０５３２０１３０００',
  'GB29.NWBK.6016.1331.9268.19',
  'SEPA/NL91ABNA0417164300/2027-01',
  'NO93 8601 1117 947',
  'SA٠٣ ٨٠٠٠ ٠٠٠٠ ٦٠٨٠ ١٠١٦ ٧٥١٩',
  'IBAN: FR76 3000 6000 0112 3456 7890',
  '30006 00001 12345678901 89',
  '20041 01005 0500013M026 06',
  '4111111111111111',
  'CB4111111111111111',
  '2027 4111 1111 1111 1111 12/28',
  '5555–5555–5555–4444',
  '3782 822463 10005',
  '41 11 11 11 11 11 11 11',
  'Account no. 31926819',
  'a/c 31926819',
  'Sort code 60-16-13 31926819',
  '60-16-13 31926819',
  'N° de compte : 123 456 789 01',
  'RIB 011 780 0000 123456789012 34',
  'routing #021000021',
  'رقم الحساب ٦٠٨٠١٠١٦٧٥١٩',
])('%j gives an account away', (text) => {
  expect(holdsAccountNumber(text)).toBe(true);
});

test.each([
  'SEPA 2027-0108',
  'VIR 20270108123456789',
  '2027010812345678',
  'No 2027010812345',
  'Reçu fiscal n° 2027-000123',
  'RF18 5390 0754 7034',
  'FR12ZZZ123456',
  'DE98ZZZ09999999999',
  '+++090/9337/55493+++',
  'pi_3MtwBwLkdIwHu7ix28a3tqPa',
  'SIRET 775 672 272 21138',
  'SIRET 305 693 090 25904',
  '30569309025904',
  'RNA W751004076 · TVA FR40 775672272',
  'Registered charity no. 1089464',
  'Card ending 4242',
  'Account ****6819',
  'FR76 **** **** **** **** ***0 189',
  'Paid on account 2027-01-08',
  'Acompte 20270108',
  'Due by 12 June 2027 at the very latest, says the partner',
  'Un don de 20 repas, soit 1 234 567,89 XOF au taux de 655,957',
  'Call +33 1 99 00 12 34',
])('%j is an ordinary text', (text) => {
  expect(holdsAccountNumber(text)).toBe(false);
});

test("a transfer's tracking id is never taken for a card", () => {
  fc.assert(
    fc.property(fc.uuid(), (id) => !holdsAccountNumber(`UETR ${id}`)),
    { seed: 12, numRuns: 1000 },
  );
});
