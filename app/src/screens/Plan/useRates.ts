import type { Settings } from '@pit/core/schemas/settings';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSettled } from '../../hooks/useSettled';
import { useSaveSettings } from '../Settings/useSaveSettings';

export type Rates = Pick<Settings, 'withdrawalRate' | 'expectedReturn'>;

/** The rates as they are being changed. They are saved when the hand rests. */
export function useRates({ withdrawalRate, expectedReturn }: Rates) {
  const save = useSaveSettings();
  const [changed, setChanged] = useState<Partial<Rates> | null>(null);
  const resting = useSettled(JSON.stringify(changed));

  const keep = useEffectEvent(async (patch: Partial<Rates>) => {
    await save(patch);
    setChanged(latest => (latest === patch ? null : latest));
  });
  useEffect(() => {
    if (changed && resting) {
      void keep(changed);
    }
  }, [changed, resting]);

  return {
    rates: { withdrawalRate, expectedReturn, ...changed },
    change: (patch: Partial<Rates>) =>
      setChanged(earlier => ({ ...earlier, ...patch })),
  };
}
