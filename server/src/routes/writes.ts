import { LIMITS } from '@pit/core/limits';
import {
  writeBatchSchema,
  writeReplySchema,
  writeSchema,
} from '@pit/core/schemas/write';
import express from 'express';
import { z } from 'zod';
import { applyWrite, applyWrites } from '../services/writes';
import { endpoint } from './endpoint';

export const writesEndpoints = [
  endpoint(
    {
      method: 'post',
      path: '/writes',
      summary: 'Apply one write of any kind, as the app’s queue does',
      body: writeSchema,
      reply: writeReplySchema,
    },
    ({ context, caller, body }) => applyWrite(context, caller.id, body),
  ),
  endpoint(
    {
      method: 'post',
      path: '/writes/batch',
      summary: 'Apply many writes, all or none',
      body: writeBatchSchema,
      readBody: express.json({ limit: LIMITS.uploadBytes, type: () => true }),
      reply: z.object({ applied: z.int() }),
    },
    async ({ context, caller, body }) => ({
      applied: (await applyWrites(context, caller.id, body.writes)).length,
    }),
  ),
];
