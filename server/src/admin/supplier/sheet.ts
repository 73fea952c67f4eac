import { OperatorError } from '../../shared/errors';
import { columnOf, isHeader, isOnlyUnits, otherCurrencyIn, otherUnitIn, type Column } from './headings';
import { readRecords } from './records';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  /** Only the columns that its table has. */
  readonly cells: Partial<Record<Column, string>>;
}

interface Sheet {
  readonly rows: SheetRow[];
  readonly ignoredColumns: Set<string>;
  /** Section, total and units rows, each as its number and text. */
  readonly passedOver: string[];
}

type Columns = readonly (Column | undefined)[];

/** An empty cell, or a line of dashes. */
const RULED_OFF = /^[\p{Pd}=_*`]*$/u;
const TOTAL = /^((grand|sub)[ -]?)?totals?:?$|^(sum|average|count):?$/i;
const NAMED_TOTAL = /\b(sub)?totals?\b/i;
const LIKE_A_SKU = /^(\S*|[A-Z]{1,4} )\d\S*$/;

const isMeasured = (column: Column | undefined): boolean => column === 'price' || column === 'repeat';

function refuseOtherUnits(record: readonly string[], columns: Columns, number: number): void {
  const at = columns.findIndex((column, index) => isMeasured(column) && otherUnitIn(record[index] ?? ''));
  if (at < 0) return;
  const wanted = columns[at] === 'price' ? 'US dollars a yard' : 'inches';
  const unit = otherUnitIn(record[at] ?? '');
  throw new OperatorError(
    `Row ${number}: "${record[at]}" gives the ${columns[at]} in ${unit}. Convert it to ${wanted}.`,
  );
}

function readHeader(headings: readonly string[], number: number): Columns {
  const hasOurUnits = (column: Column | undefined): boolean =>
    headings.some(heading => columnOf(heading) === column && !otherUnitIn(heading));
  // A price in euros beside one in dollars is simply not used.
  const columns = headings.map(text => (otherUnitIn(text) && hasOurUnits(columnOf(text)) ? undefined : columnOf(text)));
  refuseOtherUnits(headings, columns, number);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw new OperatorError(`Row ${number}: two columns give the ${repeated}. Remove one.`);
  return columns;
}

/** A title or section row is passed over, unless it changes what the rows below it mean. */
function refuseMeaningfulNote(note: string, columns: Columns, number: number): void {
  const currency = otherCurrencyIn(note);
  if (currency)
    throw new OperatorError(`Row ${number}: "${note}" gives prices in ${currency}. Convert them to US dollars.`);
  if (/^discontinued\b/i.test(note) && !columns.includes('discontinued')) {
    throw new OperatorError(`Row ${number} is headed "${note}". Mark those fabrics in a Discontinued column.`);
  }
}

function isTotalOrSection(filled: readonly string[], sku: string, isKnownSku: (sku: string) => boolean): boolean {
  const [label = ''] = filled;
  if (isKnownSku(sku)) return false;
  if (TOTAL.test(label)) return true;
  return (
    !LIKE_A_SKU.test(sku) && (new Set(filled).size === 1 || (NAMED_TOTAL.test(label) && ['', label].includes(sku)))
  );
}

/** Reads a supplier's list as spreadsheets save it: a title, then tables that each have their own header. */
export function readSheet(bytes: Uint8Array, isKnownSku: (sku: string) => boolean): Sheet {
  const records = readRecords(bytes);
  const start = records.findIndex(isHeader);
  const sheet: Sheet = { rows: [], ignoredColumns: new Set(), passedOver: [] };
  let columns = readHeader(records[start] ?? [], start + 1);
  for (const [index, record] of records.entries()) {
    const number = index + 1;
    const filled = record.filter(cell => !RULED_OFF.test(cell));
    if (index < start || filled.length === 0) refuseMeaningfulNote(filled.join(' '), columns, number);
    else if (record.some(cell => columnOf(cell) === 'sku')) {
      columns = readHeader(record, number);
      for (const [at, heading] of record.entries()) if (heading && !columns[at]) sheet.ignoredColumns.add(heading);
    } else if (filled.every(isOnlyUnits)) {
      refuseOtherUnits(record, columns, number);
      sheet.passedOver.push(`${number} (units)`);
    } else if (isTotalOrSection(filled, record[columns.indexOf('sku')] ?? '', isKnownSku)) {
      refuseMeaningfulNote(filled.join(' '), columns, number);
      sheet.passedOver.push(`${number} (${filled[0]})`);
    } else sheet.rows.push(readRow(record, columns, number));
  }
  return sheet;
}

function readRow(record: readonly string[], columns: Columns, number: number): SheetRow {
  if (record.slice(columns.length).some(Boolean)) {
    throw new OperatorError(`Row ${number} has more cells than the header. Put quotes around a cell with a comma.`);
  }
  const cells = columns.flatMap((column, at) => (column ? [[column, record[at] ?? '']] : []));
  return { number, cells: Object.fromEntries(cells) as SheetRow['cells'] };
}
