import { z } from 'zod';
import { Refusal } from '../refusal';
import { checksumOf } from './checksum';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportFileSchema,
  type ExportFile,
} from './file';
import { findFlaw } from './integrity';

const CAUSES = {
  empty: 'This file is empty. Export again, or pick another file.',
  encoding:
    'This file is not UTF-8 text. If it is an export that an editor saved as UTF-16 or in another encoding, use the original or save it as UTF-8.',
  foreign:
    'This is not a Passive Income Tracker export. Pick the .json file that "Export JSON" made. CSV files go to the web import page.',
  truncated:
    'This export is incomplete: it was cut off before its end. Copy or download it again.',
  broken:
    'This export was edited or damaged, and is no longer valid JSON. Use the file as it was exported.',
  edited:
    'This export was edited or damaged: its content no longer matches its checksum. Use the file as it was exported.',
} as const;

export const unreadable = (cause: keyof typeof CAUSES): Refusal =>
  new Refusal('unreadable', CAUSES[cause]);

const invalidRecord = (flaw: string) =>
  new Refusal('unreadable', `This export has an invalid record: ${flaw}.`);

function whyNotJson(text: string): keyof typeof CAUSES {
  const trimmed = text.trim();
  if (trimmed === '') {
    return 'empty';
  }
  // UTF-16 with no byte order mark decodes as UTF-8, with a NUL a letter.
  if (trimmed.slice(0, 2).includes('\0')) {
    return 'encoding';
  }
  if (trimmed.includes(EXPORT_FORMAT)) {
    return /"checksum"[^}]*\}/.test(trimmed.slice(-200))
      ? 'broken'
      : 'truncated';
  }
  const opening = trimmed.slice(0, 200).replace(/\s/g, '');
  return `{"format":"${EXPORT_FORMAT}`.startsWith(opening)
    ? 'truncated'
    : 'foreign';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw unreadable(whyNotJson(text));
  }
}

const headSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.int().catch(0),
  checksum: z.string().catch(''),
});

const fileSchema = z.compile(exportFileSchema);

/** The records of an export, or a refusal that names what is wrong with it. */
export function readExport(text: string): ExportFile {
  const json = parseJson(text);
  const head = headSchema.safeParse(json).data;
  if (!head) {
    throw unreadable('foreign');
  }
  // Before the checksum, which a newer version may take in another way.
  if (head.version > EXPORT_VERSION) {
    throw new Refusal(
      'unreadable',
      `This export is version ${head.version}, from a newer release. This server reads up to version ${EXPORT_VERSION}, so it must be updated first.`,
    );
  }
  if (head.checksum !== checksumOf(json as object)) {
    throw unreadable('edited');
  }
  const parsed = fileSchema.safeParse(json);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw invalidRecord(`${issue?.path.join('.')} ${issue?.message}`);
  }
  const flaw = findFlaw(parsed.data);
  if (flaw) {
    throw invalidRecord(flaw);
  }
  return parsed.data;
}
