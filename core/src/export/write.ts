import { checksumOf } from './checksum';
import { EXPORT_FORMAT, EXPORT_VERSION, type ExportFile } from './file';

export type ExportContent = Omit<ExportFile, 'format' | 'version' | 'checksum'>;

const RECORDS_PER_PIECE = 500;

/** The text of an export: a record a line, with the checksum last. */
export function* exportPieces(content: ExportContent): Generator<string> {
  const file = { format: EXPORT_FORMAT, version: EXPORT_VERSION, ...content };
  yield '{\n';
  for (const [name, value] of Object.entries<unknown>(file)) {
    if (Array.isArray(value) && value.length > 0) {
      for (let start = 0; start < value.length; start += RECORDS_PER_PIECE) {
        const lines = value
          .slice(start, start + RECORDS_PER_PIECE)
          .map(record => JSON.stringify(record));
        yield `${start === 0 ? `"${name}": [` : ','}\n${lines.join(',\n')}`;
      }
      yield '\n],\n';
    } else if (value !== undefined && name !== 'checksum') {
      yield `"${name}": ${JSON.stringify(value)},\n`;
    }
  }
  yield `"checksum": "${checksumOf(file)}"\n}\n`;
}

export const writeExport = (content: ExportContent): string =>
  [...exportPieces(content)].join('');

/** Whether a download is an export from its first line to its last. */
export const isWholeExport = (text: string): boolean =>
  text.startsWith(`{\n"format": "${EXPORT_FORMAT}"`) &&
  /"checksum": "[^"]+"\n}\n$/.test(text.slice(-100));
