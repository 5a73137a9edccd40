import { Refusal } from '@pit/core/refusal';
import type { Context } from '../context';
import { withDeadline } from '../deadline';

type Service = 'AI' | 'speech';

const MAX_REPLY_BYTES = 1024 * 1024;

interface Call {
  baseUrl: string;
  model: string;
  signal: AbortSignal;
  /** The only way out: to a path under the operator's address, with its key. */
  post(path: string, body: string | FormData): Promise<string>;
}

export const unusableReply = (service: Service) =>
  new Refusal(
    'upstream',
    `The ${service} service sent a reply that could not be used. Try again.`,
  );

function settingsOf({ config }: Context, service: Service) {
  const prefix = service === 'AI' ? 'AI' : 'SPEECH';
  const baseUrl = config[`${prefix}_BASE_URL`];
  const model = config[`${prefix}_MODEL`];
  if (!baseUrl || !model) {
    throw new Refusal('unavailable', `This server has no ${service} service.`);
  }
  return { baseUrl, model, key: config[`${prefix}_API_KEY`] };
}

/**
 * Makes one call to a configured endpoint. Whatever goes wrong becomes a
 * refusal in our own words, since a reply may quote the request or the key.
 */
export async function callEndpoint<Result>(
  context: Context,
  service: Service,
  cancel: AbortSignal,
  work: (call: Call) => Promise<Result>,
): Promise<Result> {
  const { baseUrl, model, key } = settingsOf(context, service);
  const { default: axios } = await import('axios');
  const deadline = {
    ms: context.config.AI_TIMEOUT_SECONDS * 1000,
    late: new Refusal(
      'upstream',
      `The ${service} service took too long to answer. Try again.`,
    ),
  };
  let failure: { status?: number; code?: string } | undefined;

  const postWith = (signal: AbortSignal): Call['post'] => {
    return async (path, body) => {
      try {
        const reply = await axios.post<string>(path, body, {
          baseURL: baseUrl,
          headers: {
            ...(typeof body === 'string' && {
              'Content-Type': 'application/json',
            }),
            ...(key && { Authorization: `Bearer ${key}` }),
          },
          responseType: 'text',
          maxContentLength: MAX_REPLY_BYTES,
          maxRedirects: 0,
          proxy: false,
          signal,
        });
        return reply.data;
      } catch (error) {
        if (axios.isAxiosError(error)) {
          failure = { status: error.response?.status, code: error.code };
        }
        throw error;
      }
    };
  };

  try {
    return await withDeadline(cancel, deadline, signal =>
      work({ baseUrl, model, signal, post: postWith(signal) }),
    );
  } catch (error) {
    cancel.throwIfAborted();
    const late = error === deadline.late;
    context.log.warn({ service, late, ...failure }, 'An endpoint failed');
    if (late) {
      throw error;
    }
    throw failure
      ? new Refusal(
          'upstream',
          `The ${service} service is not working just now. Try again later.`,
        )
      : unusableReply(service);
  }
}
