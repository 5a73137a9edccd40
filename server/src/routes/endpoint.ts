import { parseInput } from '@pit/core/schemas/parse';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { z } from 'zod';
import type { Context } from '../services/context';
import { callerOf, type Caller } from '../services/sessions';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface Description<Params, Query, Body, Open> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Under `/api`. */
  path: string;
  summary: string;
  /** Needs no token. */
  open?: Open;
  params?: Params;
  query?: Query;
  /** The JSON body. */
  body?: Body;
  /** Reads the body in place of the JSON parser, with `locals.userId` set. */
  readBody?: RequestHandler;
  /** For the API document: what `readBody` takes, as media type and schema. */
  accepts?: Record<string, z.ZodType>;
  /** For the API document: the JSON reply, or the media type of another. */
  reply?: z.ZodType | string;
}

interface Call<Params, Query, Body, Open> {
  context: Context;
  caller: Open extends true ? undefined : Caller;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: Request;
  response: Response;
}

/** One call of the API. The routers and the API document are made from these. */
export interface Endpoint extends Description<
  z.ZodObject,
  z.ZodObject,
  z.ZodType,
  boolean
> {
  serve(context: Context): RequestHandler;
}

const limit = '100kb';
/** Another site's page cannot send this media type to an open call. */
const readDeclaredJson = express.json({ limit });
/** A body that went unread would pass for an empty one. */
const readAnyAsJson = express.json({ limit, type: () => true });

/** `handle` gives the JSON reply, or writes to `response` itself. */
export function endpoint<
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Open extends boolean = false,
>(
  description: Description<Params, Query, Body, Open>,
  handle: (call: Call<Params, Query, Body, Open>) => unknown,
): Endpoint {
  const { open, params, query, body } = description;
  const readJson = open ? readDeclaredJson : readAnyAsJson;
  const readBody = description.readBody ?? (body && readJson);

  const serve =
    (context: Context): RequestHandler =>
    async (request, response) => {
      const token = request.headers.authorization?.replace(/^Bearer /i, '');
      const caller = open ? undefined : await callerOf(context, token ?? '');
      if (readBody) {
        response.locals.userId = caller?.id;
        await new Promise<void>((resolve, reject) => {
          readBody(request, response, (error?: unknown) =>
            error ? reject(error) : resolve(),
          );
        });
      }
      const reply = await handle({
        context,
        caller,
        params: params && parseInput(params, request.params),
        query: query && parseInput(query, request.query),
        body: body && parseInput(body, request.body ?? {}),
        request,
        response,
      } as Call<Params, Query, Body, Open>);
      if (!response.headersSent) {
        response.json(reply ?? {});
      }
    };

  return { ...description, serve };
}
