import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A setting that names files, which are read once, at the start. */
export const readFrom = <Content>(
  kind: string,
  read: (path: string) => Content,
) =>
  z.string().transform((path, context) => {
    try {
      return read(path);
    } catch {
      context.addIssue({ code: 'custom', message: `must name ${kind}` });
      return z.NEVER;
    }
  });

export const privateKeyFile = readFrom('a readable .p8 key file', path =>
  createPrivateKey(readFileSync(path)),
);

/** For `superRefine`: once one of `names` is set, it names those that are not. */
export const requireTogether =
  <Name extends string>(names: Name[], optional: Name[] = []) =>
  (
    settings: Partial<Record<Name, unknown>>,
    context: Pick<z.RefinementCtx, 'addIssue'>,
  ): void => {
    const given = [...names, ...optional].find(name => settings[name]);
    for (const name of names) {
      if (given && !settings[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `is required, because ${given} is set`,
        });
      }
    }
  };
