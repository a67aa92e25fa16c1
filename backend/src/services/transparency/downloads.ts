import { statementText } from '@charity/rules/fund/statement';
import { HOUSE_IDS, HOUSE_NAMES } from '@charity/rules/houses';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusals';
import { readLatestStatements, readStatements, type Sealed } from '../fund/chain';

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
        .map(({ amount, partner, paidOn, reference, proofs }) => ({
          ...common,
          line: 'payment',
          paid: amount,
          partner,
          paid_on: paidOn,
          reference,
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

function orNotFound(found: Sealed[], month?: string): Sealed[] {
  if (month && found.length === 0) throw notFound('statement');
  return found;
}

export async function writeCsv({ db }: Context, month?: string): Promise<string> {
  const latest = orNotFound(await readLatestStatements(db, month), month);
  // Without the byte order mark, Excel garbles accents and Arabic.
  return stringify([COLUMNS], { bom: true, record_delimiter: 'windows' }) + latest.map(csvLines).join('');
}

export async function writeJson({ db }: Context, month?: string): Promise<string> {
  const found = orNotFound(await readStatements(db, month), month);
  const entries = found.map((sealed) => ({
    hash: sealed.hash,
    statement: JSON.parse(statementText(sealed)) as unknown,
  }));
  return JSON.stringify({ statements: entries }, null, 2);
}
