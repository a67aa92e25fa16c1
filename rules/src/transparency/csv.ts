// This build needs nothing of Node, so it also runs on a phone.
import { stringify } from 'csv-stringify/browser/esm/sync';
import { HOUSE_IDS, HOUSE_NAMES } from '../houses';
import type { Sealed } from './pages';

// prettier-ignore
const COLUMNS = [
  'month', 'revision', 'house', 'line', 'points', 'owed', 'paid', 'currency',
  'partner', 'paid_on', 'reference', 'difference_reason', 'proof_sha256', 'statement_sha256',
];

// A spreadsheet set up for French splits on semicolons whatever the quotes say, so a cell can also begin there.
const defuseInside = (text: string) => text.replace(/([;\t\r\n]\s*"*)(?=[=+\-@])/g, "$1'");

/** A month's lines. Each amount is on one line only, so `owed` and `paid` can be summed as they stand. */
export function csvLines(sealed: Sealed): string {
  const { month, revision, currency, hash } = sealed;
  const rows = HOUSE_IDS.flatMap((houseId) => {
    const common = { month, revision, currency, house: HOUSE_NAMES[houseId], statement_sha256: hash };
    const due = { ...common, partner: sealed.partners[houseId].name };
    return [
      {
        ...due,
        line: 'pool share',
        points: sealed.points[houseId],
        owed: sealed.perHouse[houseId],
        difference_reason: sealed.differenceReasons[houseId],
      },
      { ...due, line: 'Solidaire direct', owed: sealed.solidaireDirect[houseId] },
      ...sealed.payments
        .filter((payment) => payment.houseId === houseId)
        .map(({ amount, partner, paidOn, reference, note, proofs }) => ({
          ...common,
          line: 'payment',
          paid: amount,
          partner,
          paid_on: paidOn,
          reference,
          difference_reason: note,
          proof_sha256: proofs.map(({ sha256 }) => sha256).join(' '),
        })),
    ];
  });
  return stringify(rows, {
    columns: COLUMNS,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { string: defuseInside },
  });
}

/** Without the byte order mark, Excel garbles accents and Arabic. */
export const CSV_HEADER = `\ufeff${COLUMNS.join()}\r\n`;
