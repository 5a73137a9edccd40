import type { CsvOptions, CsvPreview } from '@pit/core/schemas/csvImport';
import { isStatement } from './ibkrSections';
import { readStatement } from './ibkrStatement';
import { readPositionList } from './positionList';
import { readRecordsOf } from './records';

/** What a file holds, by its bytes alone. */
export function readCsv(bytes: Buffer, options: CsvOptions = {}): CsvPreview {
  const { records, encoding } = readRecordsOf(bytes, options);
  const read = isStatement(records) ? readStatement : readPositionList;
  const { layout, outcome, payments } = read(records, options);
  const { rows, skipped } = outcome;
  return { ...layout, encoding, rows, payments, skipped };
}
