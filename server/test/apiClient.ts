import { randomUUID } from 'node:crypto';

/** Calls the API as a user does. A reply is `{status, body, headers}`. */
export function apiClient(url: () => string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const isRaw = body instanceof Uint8Array || body instanceof FormData;
    const response = await fetch(`${url()}/api${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!isRaw && { 'Content-Type': 'application/json' }),
      },
      body: isRaw ? (body as RequestInit['body']) : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status !== 200) {
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    }
    return reply.body;
  }

  return {
    send,
    ok,
    get: (path: string) => ok('GET', path),
    addHolding: async (holding: object, id: string = randomUUID()) =>
      (await ok('PUT', `/holdings/${id}`, holding)).holding,
    addPayment: (payment: object, id: string = randomUUID()) =>
      ok('PUT', `/payments/${id}`, payment),
  };
}
