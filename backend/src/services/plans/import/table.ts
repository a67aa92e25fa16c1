import { MAX_IMPORT_ROWS } from '@charity/rules/contract/subscribers';
import { formatInteger } from '@charity/rules/format';
import { withoutInvisibles } from '@charity/rules/invisibles';
import { CsvError, parse } from 'csv-parse/sync';
import { invalid } from '../../../core/refusals';
import { folded, NOT_UTF8, quoted } from './cells';

/** Each column's names in English and French, the surest first, without spaces or punctuation. */
// prettier-ignore
const COLUMN_NAMES = {
  member: ['memberreference', 'clientreferenceid', 'member', 'membre', 'memberid', 'userid', 'username', 'pseudo', 'user', 'runner', 'subscriber', 'abonne'],
  email: ['email', 'emailaddress', 'memberemail', 'customeremail', 'payeremail', 'mail', 'adresseemail', 'adressemail', 'courriel'],
  plan: ['plan', 'formule', 'subscription', 'abonnement', 'product', 'produit'],
  'first day': ['firstday', 'premierjour', 'start', 'startdate', 'starts', 'startsat', 'periodstart', 'debut', 'datededebut', 'datedebut', 'from', 'du', 'paidon', 'datepaid', 'paymentdate', 'datedepaiement', 'date', 'created', 'createddate'],
  'last day': ['lastday', 'dernierjour', 'end', 'enddate', 'ends', 'endsat', 'periodend', 'fin', 'datedefin', 'datefin', 'until', 'expires', 'expiry', 'to', 'au'],
  months: ['months', 'nombredemois'],
  reference: ['paymentreference', 'reference', 'ref', 'invoice', 'invoicenumber', 'facture', 'transactionid'],
  status: ['paymentstatus', 'status', 'statut', 'etat'],
};
type Column = keyof typeof COLUMN_NAMES;
const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];

const SEPARATORS = [',', ';', '\t'];
const MAX_ROWS_ABOVE_HEADER = 50;

export type Row = Record<Column, string> & { number: number };
type Places = Map<Column, number>;

const tidy = (cell = '') =>
  withoutInvisibles(cell)
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();

function readRecords(csv: string, delimiter: string, to: number, skipBroken: boolean): string[][] {
  const lenient = { relax_quotes: true, relax_column_count: true, ltrim: true, bom: true };
  try {
    return parse(csv, {
      ...lenient,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      to,
      skip_records_with_error: skipBroken,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid('csv', `Row ${Number(error.records) + 1} has a quotation mark that is never closed.`);
  }
}

function placesIn(record: string[]): Places {
  const names = record.map((cell) => folded(cell.slice(0, 100)).replace(/\(.*\)|[^a-z]/g, ''));
  const placeOf = (column: Column) =>
    COLUMN_NAMES[column].map((name) => names.indexOf(name)).find((place) => place >= 0);
  return new Map(
    COLUMNS.flatMap((column) => {
      const place = placeOf(column);
      return place === undefined ? [] : [[column, place]];
    }),
  );
}

/** A payment page hands the member's reference back in the payment's own, so that column can name the member too. */
function missingFrom(places: Places): Column[] {
  const namesMember = places.has('member') || places.has('email') || places.has('reference');
  const needed: Column[] = namesMember ? ['plan', 'first day'] : ['member', 'plan', 'first day'];
  return needed.filter((column) => !places.has(column));
}

/** The header is the row that names the most columns, under whichever separator lets it. */
function findHeader(csv: string) {
  const [header] = SEPARATORS.flatMap((separator) =>
    readRecords(csv, separator, MAX_ROWS_ABOVE_HEADER, true).map((names, index) => ({
      separator,
      names,
      index,
      places: placesIn(names),
    })),
  ).sort((a, b) => b.places.size - a.places.size);
  if (!header) throw invalid('csv', 'This file is empty.');
  const missing = missingFrom(header.places);
  if (missing.length === 0) return header;
  if (csv.includes('\0'))
    throw invalid('csv', 'This is not a CSV file. In your spreadsheet, save it as “CSV UTF-8”.');
  if (header.names.join().includes('\ufffd')) throw invalid('csv', NOT_UTF8);
  const names = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(missing.map(quoted));
  throw invalid('csv', `No column is named ${names}. Add the missing names to the file’s header row.`);
}

/** The rows under the header that hold anything, and the file's own name for each column that is used. */
export function readTable(csv: string): { rows: Row[]; columnNames: Map<Column, string> } {
  const { separator, names, index, places } = findHeader(csv);
  // Spreadsheets save empty rows too, so the limit leaves them room.
  const records = readRecords(csv, separator, 5 * MAX_IMPORT_ROWS, false);
  const rows = records.flatMap((record, at) => {
    if (at <= index || !tidy(record.join(''))) return [];
    const cells = COLUMNS.map((column) => [column, tidy(record[places.get(column) ?? -1])]);
    return { ...Object.fromEntries(cells), number: at + 1 } as Row;
  });
  if (rows.length === 0) throw invalid('csv', 'This file has no rows under its header.');
  if (rows.length > MAX_IMPORT_ROWS || records.length === 5 * MAX_IMPORT_ROWS) {
    throw invalid('csv', `Import at most ${formatInteger(MAX_IMPORT_ROWS, 'en')} rows at a time.`);
  }
  return { rows, columnNames: new Map([...places].map(([column, place]) => [column, tidy(names[place])])) };
}
