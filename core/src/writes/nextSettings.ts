import type { Settings, SettingsPatch } from '../schemas/settings';

export function nextSettings(stored: Settings, patch: SettingsPatch): Settings {
  const given: SettingsPatch = Object.fromEntries(
    Object.entries(patch).filter(([, value]) => value !== undefined),
  );
  const next = { ...stored, ...given, revision: stored.revision + 1 };
  const kept = 'monthlySpending' in given ? null : stored.spendingCurrency;
  const spendingCurrency =
    given.spendingCurrency ??
    kept ??
    (next.monthlySpending === null ? null : next.baseCurrency);
  return { ...next, spendingCurrency };
}
