import { z } from 'zod';
import { noteSchema, questionSchema } from '../schemas/assistant';
import * as field from '../schemas/fields';
import { holdingSchema } from '../schemas/holding';
import { paymentSchema, seriesSchema } from '../schemas/payment';
import { settingsSchema } from '../schemas/settings';
import { snapshotSchema } from '../schemas/snapshot';

export const EXPORT_FORMAT = 'passive-income-tracker-export';

/** Raise it when an older release would misread or drop part of a file. */
export const EXPORT_VERSION = 1;

const recordsSchema = z.object({
  settings: settingsSchema,
  holdings: z.array(holdingSchema),
  series: z.array(seriesSchema),
  payments: z.array(paymentSchema),
  snapshots: z.array(snapshotSchema),
  notes: z.array(noteSchema),
  questions: z.array(questionSchema),
});

/** The part of a file that a restore brings back. */
export type ExportedRecords = z.infer<typeof recordsSchema>;

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: field.instant,
  /** `phone` is the copy that the app holds, exported with no connection. */
  origin: z.enum(['server', 'phone']),
  /** What a reader should know about a phone's copy. */
  notice: z.string().optional(),
  /** The email, plan, purchases and the like: to read, never restored. */
  account: z.record(z.string(), z.unknown()),
  /** The highest coverage milestone reached, so that none is sent again. */
  milestone: z.int().min(0).max(100),
  ...recordsSchema.shape,
  checksum: z.string(),
});
export type ExportFile = z.infer<typeof exportFileSchema>;

export const CSV_PARTS = ['holdings', 'payments'] as const;
export type CsvPart = (typeof CSV_PARTS)[number];

export const exportFileName = (
  today: string,
  origin: ExportFile['origin'],
): string =>
  `passive-income-${origin === 'phone' ? 'phone-copy-' : ''}${today}.json`;

export const csvFileName = (today: string, part: CsvPart): string =>
  `passive-income-${part}-${today}.csv`;
