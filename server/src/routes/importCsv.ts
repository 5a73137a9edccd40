import { LIMITS } from '@pit/core/limits';
import {
  csvOptionsSchema,
  csvPreviewSchema,
} from '@pit/core/schemas/csvImport';
import express from 'express';
import { z } from 'zod';
import { previewCsv } from '../services/csvImport/preview';
import { endpoint } from './endpoint';

export const importCsvEndpoints = [
  endpoint(
    {
      method: 'post',
      path: '/import/csv',
      summary: 'Read holdings and dividends from a CSV file, saving nothing',
      query: csvOptionsSchema,
      readBody: express.raw({ type: () => true, limit: LIMITS.uploadBytes }),
      accepts: { 'text/csv': z.string() },
      reply: csvPreviewSchema,
    },
    ({ context, caller, query, request }) =>
      previewCsv(context, caller, request.body ?? Buffer.alloc(0), query),
  ),
];
