import { z } from 'zod';
import { SetupError } from '../config/config';
import { webUrl } from '../config/kinds';
import {
  descriptionSchema,
  KINDS,
  type Description,
  type Kind,
  type Source,
} from './description';
import { LAYOUTS } from './layouts';
import { PLACEHOLDER, placeholdersOf } from './request';

export type Environment = Record<string, string | undefined>;

const entrySchema = z.looseObject({
  name: z.string().min(1).optional(),
  layout: z
    .enum(Object.keys(LAYOUTS), {
      error: `must be one of ${Object.keys(LAYOUTS).join(', ')}`,
    })
    .optional(),
});

/** The address must have one of these placeholders. */
const NEEDED: Partial<Record<Kind, string[]>> = {
  quotes: ['{symbols}', '{symbol}'],
  dividends: ['{symbol}', '{symbols}'],
  splits: ['{symbol}', '{symbols}'],
  search: ['{text}'],
};

/** A fault in one field of a source. */
export const badSource = (name: string, fieldName: string, problem: string) =>
  new SetupError(`Bad market source "${name}": ${fieldName} ${problem}.`);

function parsed<Output>(
  schema: z.ZodType<Output>,
  entry: unknown,
  name: string,
) {
  const result = schema.safeParse(entry);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw issue?.code === 'unrecognized_keys'
    ? badSource(name, issue.keys.join(', '), 'is not a field of a source')
    : badSource(
        name,
        `${issue?.path.join('.') || 'entry'}:`,
        `${issue?.message}`,
      );
}

/** Puts `path` after the address's own path, and keeps both queries. */
function joined(url: string, path = ''): string {
  const [start = '', ...ownQuery] = url.split('?');
  const [end, ...query] = path.split('?');
  const queries = [...query, ...ownQuery].filter(Boolean).join('&');
  return path
    ? `${start.replace(/\/+$/, '')}${end}${queries && `?${queries}`}`
    : url;
}

function checkAddress({ name, url, kinds, ...source }: Source): void {
  if (!webUrl.safeParse(url).success || /^\w+:\/\/[^/?]*\{/.test(url)) {
    throw badSource(name, 'url', 'must be an http or https address');
  }
  const known = Object.keys(placeholdersOf(source, {}, new Date(0)));
  for (const [whole, placeholder = ''] of url.matchAll(PLACEHOLDER)) {
    if (!known.includes(placeholder)) {
      throw badSource(name, 'url', `has the unknown placeholder ${whole}`);
    }
  }
  for (const needed of kinds.map(kind => NEEDED[kind])) {
    if (needed && !needed.some(placeholder => url.includes(placeholder))) {
      throw badSource(name, 'url', `needs the placeholder ${needed[0]}`);
    }
  }
}

function sourceOf(
  name: string,
  description: Description,
  env: Environment,
): Source {
  const secrets: string[] = [];
  const filled = (
    fieldName: string,
    template: string,
    encode = (value: string) => value,
  ) =>
    template.replace(/\$\{(\w+)\}/g, (_whole, variable: string) => {
      const value = env[variable];
      if (!value) {
        throw badSource(name, fieldName, `needs ${variable}, which is not set`);
      }
      secrets.push(value, encode(value));
      return encode(value);
    });
  return {
    ...description,
    name,
    secrets,
    kinds: KINDS.filter(
      kind => description[kind] && (description.kinds?.includes(kind) ?? true),
    ),
    url: joined(
      filled('url', description.url, encodeURIComponent),
      description.path,
    ),
    headers: Object.fromEntries(
      Object.entries(description.headers).map(([header, template]) => [
        header,
        filled(`headers.${header}`, template),
      ]),
    ),
  };
}

/** The sources of one entry of FEEDS_FILE: its own fields over its layout's. */
export function sourcesOf(
  entry: unknown,
  fallbackName: string,
  env: Environment,
): Source[] {
  const name = String(Object(entry).name ?? fallbackName);
  const { layout, ...own } = parsed(entrySchema, entry, name);
  delete own.name;
  const sources = ((layout && LAYOUTS[layout]) || [{}])
    .map(part => parsed(descriptionSchema, { ...part, ...own }, name))
    .map(description => sourceOf(name, description, env))
    .filter(source => source.kinds.length > 0);
  if (sources.length === 0) {
    throw badSource(name, 'kinds:', `it maps none of ${KINDS.join(', ')}`);
  }
  sources.forEach(checkAddress);
  return sources;
}
