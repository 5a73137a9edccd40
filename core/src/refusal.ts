const STATUS_BY_CODE = {
  invalid: 400,
  unauthorized: 401,
  account_deleted: 401,
  free_limit: 402,
  pro_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  deleted: 409,
  too_large: 413,
  unreadable: 422,
  rate_limited: 429,
  quota: 429,
  internal: 500,
  upstream: 502,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof STATUS_BY_CODE;

export const REFUSAL_CODES = Object.keys(STATUS_BY_CODE) as RefusalCode[];

/**
 * A request that cannot be carried out, with a message that is safe to show.
 * `extra` joins the top level of the reply: the current record, or the quota.
 */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly extra: Record<string, unknown>;

  constructor(
    code: RefusalCode,
    message: string,
    extra: Record<string, unknown> = {},
  ) {
    super(message);
    this.code = code;
    this.extra = extra;
  }

  get status(): number {
    return STATUS_BY_CODE[this.code];
  }

  get body() {
    return { error: { code: this.code, message: this.message }, ...this.extra };
  }
}
