import { z } from 'zod';
import * as field from './fields';

export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;
export const productSchema = z.enum(PRODUCTS);
export type Product = z.infer<typeof productSchema>;

/** What the server has verified about a user. No write can change it. */
export const accountSchema = z.object({
  email: z.string(),
  tier: z.enum(['free', 'pro']),
  proSource: productSchema.nullable(),
  proExpiresAt: field.instant.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
export type Tier = Account['tier'];

/** Pro ends at its expiry, with no job needed to end it. */
export const tierAt = (
  grant: Pick<Account, 'proSource' | 'proExpiresAt'>,
  now: Date,
): Tier =>
  grant.proSource &&
  (!grant.proExpiresAt || Date.parse(grant.proExpiresAt) > now.getTime())
    ? 'pro'
    : 'free';

export const codeRequestSchema = z.object({ email: field.email });

export const codeCheckSchema = z.object({
  email: field.email,
  code: z
    .string('is required')
    .trim()
    .regex(/^\d{6}$/, 'must be the 6 digits that were sent'),
});

export const sessionSchema = z.object({ token: z.string(), userId: field.id });
export type Session = z.infer<typeof sessionSchema>;

export const deleteAccountSchema = z.object({
  confirm: z.literal('DELETE', 'must be the word DELETE'),
});

/** Reply of `GET /server`, which needs no token: how the server is set up. */
export const serverInfoSchema = z.object({
  codeDelivery: z.enum(['email', 'terminal']),
  appleSignIn: z.boolean(),
  billing: z.enum(['local', 'stores']),
  ai: z.boolean(),
  speech: z.boolean(),
  /** A throw-away server with sample data; `POST /auth/demo` signs in. */
  demo: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

const allowanceSchema = z.object({ limit: z.int(), remaining: z.int() });

/** This month's allowances. Every reply that may use one carries them all. */
export const quotaSchema = z.object({
  month: field.month,
  screenshots: allowanceSchema,
  notes: allowanceSchema,
  questions: allowanceSchema,
});
export type Quota = z.infer<typeof quotaSchema>;
export type QuotaKind = Exclude<keyof Quota, 'month'>;
