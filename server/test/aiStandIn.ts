import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Response } from 'express';
import multer from 'multer';

type Body = Request['body'];
type Behaviour = 'answer' | 'hang' | 'junk' | 'fail' | 'cut-short';

/**
 * A STAND-IN for the chat and transcription endpoints, on loopback. It holds no
 * model: it says what a test tells it to, and records what it was sent.
 */
export async function startAiStandIn() {
  const state = {
    behaviour: 'answer' as Behaviour,
    /** The chat reply, or a function of the request's JSON body. */
    reply: 'Stand-in reply.' as
      string | ((body: Body) => string | Promise<string>),
    transcript: 'Stand-in transcript.',
    /** Oldest first. `body` is the JSON, or the form's text fields. */
    requests: [] as Pick<Request, 'path' | 'headers' | 'body' | 'file'>[],
    /** Hanging requests whose caller has not given up yet. */
    hanging: 0,
  };

  const serve =
    (answer: (body: Body) => unknown) =>
    async (request: Request, response: Response) => {
      const { path, headers, body, file } = request;
      state.requests.push({ path, headers, body, file });
      if (state.behaviour === 'hang') {
        state.hanging++;
        response.once('close', () => state.hanging--);
      } else if (state.behaviour === 'junk') {
        response.type('html').send('<html>Stand-in junk</html>');
      } else if (state.behaviour === 'fail') {
        response.status(500).json({ error: { message: 'Stand-in failure' } });
      } else {
        response.json(await answer(body));
      }
    };

  const completion = async (body: Body) => ({
    id: 'stand-in',
    object: 'chat.completion',
    created: 0,
    model: body.model,
    choices: [
      {
        index: 0,
        finish_reason: state.behaviour === 'cut-short' ? 'length' : 'stop',
        message: {
          role: 'assistant',
          content:
            typeof state.reply === 'string'
              ? state.reply
              : await state.reply(body),
        },
      },
    ],
  });

  const server = express()
    .post(
      '/v1/chat/completions',
      express.json({ limit: '20mb' }),
      serve(completion),
    )
    .post(
      '/v1/audio/transcriptions',
      multer().single('file'),
      serve(() => ({ text: state.transcript })),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return Object.assign(state, {
    aiEnv: { AI_BASE_URL: url, AI_MODEL: 'stand-in', AI_API_KEY: 'ai-key' },
    speechEnv: { SPEECH_BASE_URL: url, SPEECH_MODEL: 'stand-in' },
    reset() {
      state.behaviour = 'answer';
      state.requests.length = 0;
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}
