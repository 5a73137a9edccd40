import { Refusal } from '@pit/core/refusal';
import type { CsvOptions } from '@pit/core/schemas/csvImport';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { BOUNDS, refusePast } from './bounds';

/** A row of the file that is not empty. */
export interface FileRecord {
  line: number;
  cells: string[];
}

/** Nothing that is imported is nearly as long. */
const MAX_CELL_CHARACTERS = 1000;

/** Detection would take seconds on a whole large file. */
const SAMPLE_BYTES = 2 ** 20;
const SEPARATOR_SAMPLE = 2 ** 16;

const SAVE_AS_CSV = 'Save it as CSV and upload that file.';

function refuseSpreadsheet(bytes: Buffer): void {
  const start = bytes.toString('hex', 0, 4);
  if (start === '504b0304' || start === 'd0cf11e0') {
    throw new Refusal(
      'unreadable',
      `This is a spreadsheet or an archive, not a CSV file. ${SAVE_AS_CSV}`,
    );
  }
}

function refuseOtherFiles(text: string): void {
  // eslint-disable-next-line no-control-regex
  if (/^%PDF|^\s*(<[?!a-z]|[{[]\s*["{])|[\0-\x08\x0e-\x19]/i.test(text)) {
    throw new Refusal(
      'unreadable',
      'This is not a CSV file: it holds a picture, a document or other data that is not plain text. Export your positions as CSV.',
    );
  }
}

/** Takes off what keeps a spreadsheet from reading a cell as a number or formula. */
function unguarded(cell: string): string {
  const text = cell.slice(0, MAX_CELL_CHARACTERS).trim();
  return text[0] === '=' || text[0] === "'"
    ? (/^="(.*)"$/s.exec(text)?.[1] ?? text.replace(/^'/, '')).trim()
    : text;
}

function countOf(mark: string, text: string): number {
  const code = mark.charCodeAt(0);
  let count = 0;
  for (let index = 0; index < text.length; index++) {
    count += Number(text.charCodeAt(index) === code);
  }
  return count;
}

function splitCells(text: string, chosen: string | undefined) {
  const lines = text.split(/\r\n?|\n/, BOUNDS.rows + 1);
  refusePast('rows', lines.length);
  lines.forEach(line => refusePast('characters in a row', line.length));
  const whole = lines.join('\n');
  // Papa Parse is pinned: 5.7 takes decimal commas for the separator.
  const { delimiter } = Papa.parse(whole.slice(0, SEPARATOR_SAMPLE), {
    delimiter: chosen,
    delimitersToGuess: ['\t', ';', '|', ','],
    newline: '\n',
    preview: 1,
  }).meta;
  refusePast('cells', countOf(delimiter, whole));
  refusePast('quotation marks', countOf('"', whole));
  const parsed = Papa.parse<string[]>(whole, { delimiter, newline: '\n' });
  parsed.data.forEach(cells => refusePast('columns', cells.length));
  return parsed;
}

export function readRecordsOf(bytes: Buffer, options: CsvOptions) {
  refuseSpreadsheet(bytes);
  const encoding =
    options.encoding ?? chardet.detect(bytes.subarray(0, SAMPLE_BYTES)) ?? '';
  if (!iconv.encodingExists(encoding)) {
    throw new Refusal(
      'unreadable',
      'The text encoding is not one that can be read. Save the file as UTF-8.',
    );
  }
  const text = iconv.decode(bytes, encoding);
  refuseOtherFiles(text);
  const { data, errors } = splitCells(text, options.delimiter);
  const broken = errors.find(error => error.type === 'Quotes');
  if (broken) {
    throw new Refusal(
      'unreadable',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed, or the separator is another one. ${SAVE_AS_CSV}`,
    );
  }
  const records: FileRecord[] = data
    .map((cells, index) => ({ line: index + 1, cells: cells.map(unguarded) }))
    .filter(record => record.cells.some(Boolean));
  if (records.length === 0) {
    throw new Refusal('unreadable', 'The file is empty.');
  }
  return { records, encoding };
}
