import type { Ledger } from '../portfolio';
import type { Account } from '../schemas/account';
import type { Snapshot } from '../schemas/snapshot';
import { writeExport } from './write';

interface PhoneCopy {
  /** With the unsent changes laid over it, and splits applied. */
  ledger: Ledger;
  snapshots: readonly Snapshot[];
  account: Account | null;
  /** Changes that the server refused, which no total includes either. */
  notSaved: readonly object[];
}

/** The export of an app that cannot reach its server. It restores as any other. */
export const writePhoneCopy = (
  { ledger, snapshots, account, notSaved }: PhoneCopy,
  now: Date,
): string =>
  writeExport({
    exportedAt: now.toISOString(),
    origin: 'phone',
    notice:
      'This is the copy on a device, with its unsent changes, exported while the server could not be reached. It lacks saved notes and questions, and whatever changed on the server since the device last synced.',
    account: { ...account, notSaved },
    milestone: 0,
    settings: ledger.settings,
    holdings: [...ledger.holdings],
    series: [...ledger.series],
    payments: [...ledger.payments],
    snapshots: [...snapshots],
    notes: [],
    questions: [],
  });
