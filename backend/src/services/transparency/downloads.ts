import { statementText } from '@charity/rules/fund/statement';
import { CSV_HEADER, csvLines } from '@charity/rules/transparency/csv';
import type { Sealed } from '@charity/rules/transparency/pages';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusals';
import { readLatestStatements, readStatements } from '../fund/chain';

function orNotFound(found: Sealed[], month?: string): Sealed[] {
  if (month && found.length === 0) throw notFound('statement');
  return found;
}

export async function writeCsv({ db }: Context, month?: string): Promise<string> {
  const latest = orNotFound(await readLatestStatements(db, month), month);
  return CSV_HEADER + latest.map(csvLines).join('');
}

export async function writeJson({ db }: Context, month?: string): Promise<string> {
  const found = orNotFound(await readStatements(db, month), month);
  const entries = found.map((sealed) => ({
    hash: sealed.hash,
    statement: JSON.parse(statementText(sealed)) as unknown,
  }));
  return JSON.stringify({ statements: entries }, null, 2);
}
