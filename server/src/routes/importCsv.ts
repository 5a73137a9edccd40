import { LIMITS } from '@pit/core/limits';
import {
  csvOptionsSchema,
  csvPreviewSchema,
} from '@pit/core/schemas/csvImport';
import express from 'express';
import { z } from 'zod';
import { abandonmentOf } from '../middleware/abandonment';
import { withSharedRoom } from '../middleware/sharedRoom';
import { previewCsv } from '../services/csvImport/preview';
import { endpoint } from './endpoint';

export const importCsvEndpoints = [
  endpoint(
    {
      method: 'post',
      path: '/import/csv',
      summary: 'Read holdings and dividends from a CSV file, saving nothing',
      query: csvOptionsSchema,
      readBody: withSharedRoom(
        { largest: LIMITS.uploadBytes, atOnce: 10 },
        express.raw({ type: () => true, limit: LIMITS.uploadBytes }),
      ),
      accepts: { 'text/csv': z.string() },
      reply: csvPreviewSchema,
    },
    ({ context, caller, query, request, response }) =>
      previewCsv(
        context,
        caller,
        request.body ?? Buffer.alloc(0),
        query,
        abandonmentOf(response),
      ),
  ),
];
