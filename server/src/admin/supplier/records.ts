import { stripVTControlCharacters } from 'node:util';
import { messageOf } from '@pressleaf/library';
import { parse } from 'csv-parse/sync';
import { OperatorError } from '../../shared/errors';
import { isHeader } from './headings';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED_FOR_HEADER = 50;

const CSV_FORM = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, ltrim: true };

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

/** The cells of each row of a CSV file, whichever usual delimiter it has. */
export function readRecords(bytes: Uint8Array): string[][] {
  const text = decode(bytes);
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
