import { pipeline } from 'node:stream/promises';
import {
  CSV_PARTS,
  csvFileName,
  exportFileName,
  exportFileSchema,
} from '@pit/core/export/file';
import {
  restorePreviewSchema,
  restoreReplySchema,
} from '@pit/core/export/preview';
import { LIMITS } from '@pit/core/limits';
import * as field from '@pit/core/schemas/fields';
import { parseInput } from '@pit/core/schemas/parse';
import express, { type Request } from 'express';
import { z } from 'zod';
import { withSharedRoom } from '../middleware/sharedRoom';
import { readUpload, uploadOf } from '../middleware/upload';
import { exportCsv } from '../services/export/exportCsv';
import { exportJson } from '../services/export/exportJson';
import { previewRestore, restoreExport } from '../services/export/restore';
import { todayOf } from '../services/users';
import { endpoint } from './endpoint';

const ID_AND_COMMA = 37;

const readWholeBody = express.raw({
  type: () => true,
  limit: LIMITS.restoreBytes,
});
const readForm = readUpload('file', {
  fileSize: LIMITS.restoreBytes,
  fieldSize: LIMITS.holdings * ID_AND_COMMA,
});

const formSchema = z.object({
  leaveOut: z
    .string()
    .default('')
    .describe('Ids of holdings to skip, with commas between them')
    .transform(ids => ids.split(',').filter(Boolean))
    .pipe(z.array(field.id)),
});

/** With no boundary it cannot be a form, whatever it calls itself. */
const isForm = (request: Request) =>
  request.is('multipart') &&
  /boundary=/i.test(request.get('content-type') ?? '');

/** The export is the body itself, or the `file` of a form. */
const takesExport = {
  method: 'post',
  readBody: withSharedRoom(
    { largest: LIMITS.restoreBytes, atOnce: 2 },
    (request, response, next) =>
      (isForm(request) ? readForm : readWholeBody)(request, response, next),
  ),
  accepts: {
    'application/json': exportFileSchema,
    'multipart/form-data': formSchema.extend({
      file: z.string().meta({ format: 'binary' }),
    }),
  },
} as const;

const bytesOf = (request: Request): Buffer =>
  Buffer.isBuffer(request.body) ? request.body : uploadOf(request);

export const exportEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/export',
      summary: 'Everything stored about the user, as one file',
      reply: exportFileSchema,
    },
    async ({ context, caller, response }) => {
      const pieces = await exportJson(context, caller.id);
      const name = exportFileName(todayOf(context, caller), 'server');
      await pipeline(pieces, response.attachment(name)).catch(
        (error: NodeJS.ErrnoException) => {
          // A download that the user cancelled is no failure.
          if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
            throw error;
          }
        },
      );
    },
  ),
  ...CSV_PARTS.map(part =>
    endpoint(
      {
        method: 'get',
        path: `/export/${part}.csv`,
        summary: `The ${part} for a spreadsheet (Pro)`,
        reply: 'text/csv',
      },
      async ({ context, caller, response }) => {
        const text = await exportCsv(context, caller, part);
        const name = csvFileName(todayOf(context, caller), part);
        response.attachment(name).send(text);
      },
    ),
  ),
  endpoint(
    {
      ...takesExport,
      path: '/restore/preview',
      summary: 'What restoring an export would change',
      reply: restorePreviewSchema,
    },
    ({ context, caller, request }) =>
      previewRestore(context, caller, bytesOf(request)),
  ),
  endpoint(
    {
      ...takesExport,
      path: '/restore',
      summary: 'Merge an export into the account, whole or not at all',
      reply: restoreReplySchema,
    },
    ({ context, caller, request }) => {
      const form = parseInput(formSchema, request.file ? request.body : {});
      return restoreExport(context, caller.id, bytesOf(request), form.leaveOut);
    },
  ),
];
