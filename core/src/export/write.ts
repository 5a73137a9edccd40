import { checksumOf } from './checksum';
import { EXPORT_FORMAT, EXPORT_VERSION, type ExportFile } from './file';

export type ExportContent = Omit<ExportFile, 'format' | 'version' | 'checksum'>;

const partOf = (value: unknown): string =>
  Array.isArray(value) && value.length > 0
    ? `[\n${value.map(record => JSON.stringify(record)).join(',\n')}\n]`
    : JSON.stringify(value);

/** The text of an export: a record a line, with the checksum last. */
export function writeExport(content: ExportContent): string {
  const file = { format: EXPORT_FORMAT, version: EXPORT_VERSION, ...content };
  const parts = Object.entries({ ...file, checksum: checksumOf(file) })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `"${name}": ${partOf(value)}`);
  return `{\n${parts.join(',\n')}\n}\n`;
}

/** Whether a download is an export from its first line to its last. */
export const isWholeExport = (text: string): boolean =>
  text.startsWith(`{\n"format": "${EXPORT_FORMAT}"`) &&
  /"checksum": "[^"]+"\n}\n$/.test(text.slice(-100));
