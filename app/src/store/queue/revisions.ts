import type { Ledger } from '@pit/core/portfolio';
import type { Settings } from '@pit/core/schemas/settings';
import { keyOf, type Entry } from './entry';
import { revisionOf, targetIn } from './targets';

/**
 * Remembers which revisions this device made, so that a form which was opened
 * before one of them is not taken for outdated. It lives only as long as the
 * app does, like the forms.
 */
export function trackRevisions(synced: () => Ledger) {
  const own = new Set<string>();
  const settingsSeen = new Map<number, Settings>();

  function pastOwn(key: string, from: number): number {
    let revision = from;
    while (own.has(`${key}@${revision}`)) {
      revision += 1;
    }
    return revision;
  }

  return {
    noteAccepted(entries: readonly Entry[]) {
      entries
        .filter(({ applied, base }) => applied === base + 1)
        .forEach(({ write, base }) => own.add(`${keyOf(write)}@${base}`));
    },
    noteSettings(settings: Settings) {
      settingsSeen.set(settings.revision, settings);
    },
    /** The latest settings that the device had at or before a revision. */
    settingsAt: (revision: number) =>
      [...settingsSeen.values()].filter(at => at.revision <= revision).pop(),
    pastOwn,
    /** With no `opened` revision, a write is made on the current one. */
    baseFor(key: string, opened = Infinity) {
      const current = revisionOf(targetIn(synced(), key));
      const base = pastOwn(key, Math.min(opened, current));
      return { base, outdated: base < current };
    },
  };
}

export type Revisions = ReturnType<typeof trackRevisions>;
