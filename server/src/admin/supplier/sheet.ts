import { stripVTControlCharacters } from 'node:util';
import { messageOf } from '@pressleaf/library';
import { parse } from 'csv-parse/sync';
import { OperatorError } from '../../shared/errors';
import { looseKey } from '../../shared/text';

/** Headings as `looseKey` gives them, and without a unit in brackets. */
const HEADINGS = {
  manufacturer: /^(manufacturer|maker|brand|mfr)$/,
  sku: /^(manufacturer)?sku$/,
  name: /^(fabric)?name$/,
  price: /^price(usd)?((per)?(yard|yd))?(usd)?$/,
  repeat: /^repeat(size)?(in|inches)?$/,
  discontinued: /^discontinued$/,
};
type Column = keyof typeof HEADINGS;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  /** Only the columns that the sheet has. */
  readonly cells: Partial<Record<Column, string>>;
}

interface Sheet {
  readonly rows: SheetRow[];
  readonly ignoredColumns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED_FOR_HEADER = 50;

const CSV_FORM = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, ltrim: true };

function columnOf(heading: string): Column | undefined {
  const key = looseKey(heading.replace(/\((\$|usd|in|inches|(\$|usd)? ?(\/|per) ?y(ar)?d)\.?\)/i, ''));
  return (Object.keys(HEADINGS) as Column[]).find(column => HEADINGS[column].test(key));
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf).filter(Boolean);
  return columns.includes('sku') && columns.length > 1;
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".');
  }
}

const tidy = (cell: string): string =>
  stripVTControlCharacters(cell)
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

function readRecords(text: string): string[][] {
  const opening = { ...CSV_FORM, to_line: LINES_SEARCHED_FOR_HEADER, skip_records_with_error: true };
  const delimiter = DELIMITERS.find(candidate => parse(text, { ...opening, delimiter: candidate }).some(isHeader));
  if (!delimiter) {
    throw new OperatorError('No header row. Head the columns Manufacturer, SKU, Name, Price, Repeat and Discontinued.');
  }
  try {
    return parse(text, { ...CSV_FORM, delimiter }).map(cells => cells.map(tidy));
  } catch (cause) {
    throw new OperatorError(`The file is not valid CSV. ${messageOf(cause)}`, { cause });
  }
}

/** Reads a CSV file as spreadsheets save it: any usual delimiter, a title above the header, empty rows. */
export function readSheet(bytes: Uint8Array): Sheet {
  const records = readRecords(decode(bytes));
  const headerIndex = records.findIndex(isHeader);
  const headings = records[headerIndex] ?? [];
  const columns = headings.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new OperatorError(`Row ${headerIndex + 1}: two columns give the ${repeated}. Remove one.`);

  const rows = records.flatMap((record, index): SheetRow[] => {
    if (index <= headerIndex || !record.some(Boolean) || isHeader(record)) return [];
    if (record.slice(columns.length).some(Boolean)) {
      throw new OperatorError(
        `Row ${index + 1} has more cells than the header. Put quotes around a cell with a comma.`,
      );
    }
    const cells = columns.flatMap((column, at) => (column ? [[column, record[at] ?? '']] : []));
    return [{ number: index + 1, cells: Object.fromEntries(cells) as SheetRow['cells'] }];
  });
  return { rows, ignoredColumns: headings.filter((heading, at) => heading && !columns[at]) };
}
