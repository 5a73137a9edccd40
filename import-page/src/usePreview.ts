import { Refusal } from '@pit/core/refusal';
import type { Tier } from '@pit/core/schemas/account';
import type {
  CsvLayout,
  CsvOptions,
  CsvPreview,
} from '@pit/core/schemas/csvImport';
import type { Holding } from '@pit/core/schemas/holding';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from './api';

function queryOf({ mapping, ...others }: CsvOptions): string {
  const pairs = Object.entries(mapping ?? {})
    .filter(([, column]) => column !== undefined)
    .map(pair => pair.join(':'));
  const entries = Object.entries({
    ...others,
    mapping: mapping && pairs.join(),
  });
  return String(
    new URLSearchParams(
      entries.filter(
        (entry): entry is [string, string] => entry[1] !== undefined,
      ),
    ),
  );
}

/** The file as the server reads it under `options`. */
export function usePreview(file: File, token: string, options: CsvOptions) {
  const query = queryOf(options);
  const preview = useQuery({
    queryKey: ['preview', file.name, file.lastModified, query],
    queryFn: ({ signal }) =>
      call<CsvPreview>(`/import/csv?${query}`, { token, body: file, signal }),
    // Reading it again would give new row ids and drop the user's edits.
    staleTime: Infinity,
  });

  // The columns stay on screen while another mapping is tried.
  const [layout, setLayout] = useState<CsvLayout>();
  const refused = preview.error instanceof Refusal ? preview.error.extra : {};
  const latest =
    preview.data ?? ('columns' in refused ? (refused as CsvLayout) : layout);
  if (latest !== layout) {
    setLayout(latest);
  }
  return { preview, layout };
}

/** What the rows are compared with. */
export const useAccount = (token: string) =>
  useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const [{ holdings }, { tier }] = await Promise.all([
        call<{ holdings: Holding[] }>('/holdings', { token }),
        call<{ tier: Tier }>('/settings', { token }),
      ]);
      return { holdings, tier };
    },
    structuralSharing: false,
  });
