import type { ExportQuery } from '@companion/core/exports';
import { stringify } from 'csv-stringify/sync';

import type { RelativeRow } from '../access.ts';
import type { Database } from '../database/database.ts';
import type { Words } from './words.ts';

type Cell = string | number | null;

/** Rows of cells, beginning with the headings. */
export type Sheet = Cell[][];

export interface SheetSource {
  db: Database;
  relative: RelativeRow;
  words: Words;
  now: string;
}

export function sheetOf<Row>(
  rows: Row[],
  columns: [heading: string, cell: (row: Row) => Cell][],
): Sheet {
  const headings = columns.map(([heading]) => heading);
  return [headings, ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
}

const PUNCTUATION = {
  point: { decimal: '.', delimiter: ',' },
  comma: { decimal: ',', delimiter: ';' },
};

/** Doses such as "1/2" and "1-1-1", which a spreadsheet would turn into dates. */
const READS_AS_DATE = /^\d{1,2}( ?[/-] ?\d{1,2}){1,2}$/;

export function toCsv(sheet: Sheet, decimalMark: ExportQuery['decimalMark']): string {
  const { decimal, delimiter } = PUNCTUATION[decimalMark];
  return stringify(sheet, {
    // Without the byte-order mark, Excel garbles accents.
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // LibreOffice splits at all three separators unless told otherwise.
    quoted_match: /[,;\t\r\n]/,
    cast: {
      number: (value) => String(value).replace('.', decimal),
      string: (value) => (READS_AS_DATE.test(value) ? `'${value}` : value),
    },
  });
}
