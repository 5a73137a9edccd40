import * as field from '@pit/core/schemas/fields';
import {
  paymentInputSchema,
  paymentSchema,
  seriesSchema,
} from '@pit/core/schemas/payment';
import { writeReplySchema } from '@pit/core/schemas/write';
import { z } from 'zod';
import { listPayments } from '../services/listings';
import { withPaymentsBooked } from '../services/settle';
import { applyWrite } from '../services/writes';
import { endpoint } from './endpoint';
import { idParams, stamped, stampQuery, wholeRecord } from './stamps';

const reply = writeReplySchema.omit({ holding: true, settings: true });

const cursorSchema = z
  .string()
  .transform(text => text.split('_'))
  .pipe(z.tuple([field.date, field.id]));

export const paymentsEndpoints = [
  endpoint(
    {
      method: 'get',
      path: '/payments',
      summary: 'List the Payments up to today, newest first, and the series',
      query: z.object({ cursor: cursorSchema.optional() }),
      reply: z.object({
        payments: z.array(paymentSchema),
        series: z.array(seriesSchema),
        nextCursor: z.string().nullable(),
      }),
    },
    async ({ context, caller, query }) =>
      listPayments(
        context,
        await withPaymentsBooked(context, caller),
        query.cursor,
      ),
  ),
  endpoint(
    {
      method: 'put',
      path: '/payments/:id',
      summary: 'Add or replace a Payment, or a series with `recurring`',
      params: idParams,
      body: wholeRecord(paymentInputSchema.safeExtend(field.writeStamp)),
      reply,
    },
    ({ context, caller, params, body }) =>
      applyWrite(context, caller.id, {
        op: 'putPayment',
        id: params.id,
        ...stamped(body),
      }),
  ),
  endpoint(
    {
      method: 'delete',
      path: '/payments/:id',
      summary: 'Remove a Payment, or end a series',
      params: idParams,
      query: stampQuery,
      body: z.object(field.writeStamp),
      reply,
    },
    ({ context, caller, params, query, body }) =>
      applyWrite(context, caller.id, {
        op: 'deletePayment',
        id: params.id,
        ...query,
        ...body,
      }),
  ),
];
