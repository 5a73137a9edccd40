/**
 * What may be logged of an error: its kind and place. Messages stay out,
 * because those of drivers and parsers quote the user's values.
 */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { error: typeof error };
  }
  const { code, parent } = error as { code?: unknown; parent?: Error };
  return {
    error: error.name,
    code: code ?? (parent as { code?: unknown } | undefined)?.code,
    at: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .slice(0, 6)
      .map(line => line.trim()),
  };
}
