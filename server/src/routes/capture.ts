import {
  captureReplySchema,
  quotaReplySchema,
  sentenceSchema,
} from '@pit/core/schemas/capture';
import * as field from '@pit/core/schemas/fields';
import { parseInput } from '@pit/core/schemas/parse';
import { z } from 'zod';
import { abandonmentOf } from '../middleware/abandonment';
import { readUpload, uploadOf } from '../middleware/upload';
import { importScreenshot } from '../services/capture/screenshot';
import { importRecording, importSentence } from '../services/capture/voice';
import { readQuota } from '../services/quota';
import { endpoint } from './endpoint';

const file = z.string().meta({ format: 'binary' });
const stampSchema = z.object({ requestId: field.id.optional() });

export const captureEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/quota',
      summary: 'This month’s allowances',
      reply: quotaReplySchema,
    },
    async ({ context, caller }) => ({
      quota: await readQuota(context, caller),
    }),
  ),
  endpoint(
    {
      method: 'post',
      path: '/import/screenshot',
      summary: 'Read holdings from an image, without saving them (Pro)',
      readBody: readUpload('image'),
      accepts: { 'multipart/form-data': stampSchema.extend({ image: file }) },
      reply: captureReplySchema,
    },
    ({ context, caller, request, response }) =>
      importScreenshot(context, caller, {
        ...parseInput(stampSchema, request.body),
        image: uploadOf(request),
        signal: abandonmentOf(response),
      }),
  ),
  endpoint(
    {
      method: 'post',
      path: '/import/voice',
      summary: 'Read holdings from a recording, without saving them',
      readBody: readUpload('audio'),
      accepts: { 'multipart/form-data': z.object({ audio: file }) },
      reply: captureReplySchema,
    },
    ({ context, caller, request, response }) =>
      importRecording(
        context,
        caller,
        uploadOf(request),
        abandonmentOf(response),
      ),
  ),
  endpoint(
    {
      method: 'post',
      path: '/import/sentence',
      summary: 'Read holdings from a sentence, without saving them',
      body: sentenceSchema,
      reply: captureReplySchema,
    },
    ({ context, caller, body, response }) =>
      importSentence(context, caller, body.text, abandonmentOf(response)),
  ),
];
