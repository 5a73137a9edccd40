import {
  csvFileName,
  exportFileName,
  type CsvPart,
} from '@pit/core/export/file';
import { writePhoneCopy } from '@pit/core/export/phoneCopy';
import { Refusal } from '@pit/core/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAbortable } from '../../hooks/useAbortable';
import { useBackend } from '../../hooks/useBackend';
import { formatQuantity } from '../../i18n/format';
import { Unreachable } from '../../services/backend/errors';
import { downloadCsv, downloadExport } from '../../services/backend/exports';
import { clock } from '../../services/clock';
import { shareFile } from '../../services/share';
import { flushQueue } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import {
  selectLoaded,
  selectPortfolio,
  selectSnapshots,
} from '../../store/selectors/portfolio';
import { selectAccount, selectToday } from '../../store/selectors/session';
import { selectNotSaved } from '../../store/selectors/unsaved';
import type { RootState } from '../../store/state';

export interface ExportStatus {
  tone: 'busy' | 'success' | 'warning' | 'danger';
  text: string;
}

export type ExportKind = 'json' | CsvPart;

const phoneCopyOf = (state: RootState) =>
  writePhoneCopy(
    {
      ledger: selectPortfolio(state),
      snapshots: selectSnapshots(state),
      account: selectAccount(state),
      notSaved: selectNotSaved(state).map(change => change.write),
    },
    clock(),
  );

/** Sends the queue, fetches a file and hands it to the share sheet. */
export function useExport() {
  const { t } = useTranslation('settings');
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const backend = useBackend();
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const running = useAbortable();

  /** Null when the server cannot be reached, fails, or lacks a queued change. */
  async function fromServer(kind: ExportKind, signal: AbortSignal) {
    const show = (text: string) =>
      signal.aborted || setStatus({ tone: 'busy', text });
    show(t('export.sending'));
    if (!(await dispatch(flushQueue()))) {
      return null;
    }
    show(t('export.preparing'));
    const onDownload = (bytes: number) => {
      const size = formatQuantity((bytes / 2 ** 20).toFixed(1));
      show(t('export.downloading', { size }));
    };
    try {
      return await (kind === 'json'
        ? downloadExport(backend, { signal, onDownload })
        : downloadCsv(backend, kind, { signal, onDownload }));
    } catch (error) {
      const failing = error instanceof Refusal && error.status >= 500;
      if (error instanceof Unreachable || (failing && kind === 'json')) {
        return null;
      }
      throw error;
    }
  }

  async function outcomeOf(
    kind: ExportKind,
    signal: AbortSignal,
  ): Promise<ExportStatus | null> {
    const text = await fromServer(kind, signal);
    const state = store.getState();
    if (text === null && (kind !== 'json' || !selectLoaded(state))) {
      const cause = kind === 'json' ? 'export.noCopy' : 'export.csvOffline';
      return { tone: 'danger', text: t(cause) };
    }
    const today = selectToday(state);
    const name =
      kind === 'json'
        ? exportFileName(today, text === null ? 'phone' : 'server')
        : csvFileName(today, kind);
    const shared =
      !signal.aborted &&
      (await shareFile({
        name,
        mediaType: kind === 'json' ? 'application/json' : 'text/csv',
        text: text ?? phoneCopyOf(state),
      }));
    if (!shared) {
      return null;
    }
    if (text === null) {
      return { tone: 'warning', text: t('export.phoneCopy', { name }) };
    }
    return selectNotSaved(state).length > 0
      ? { tone: 'warning', text: t('export.withoutUnsaved', { name }) }
      : { tone: 'success', text: t('export.done', { name }) };
  }

  async function run(kind: ExportKind) {
    if (status?.tone === 'busy') {
      return;
    }
    const signal = running.begin();
    const outcome = await outcomeOf(kind, signal).catch(
      (error: Error): ExportStatus => ({
        tone: 'danger',
        text: t('export.failed', { reason: error.message }),
      }),
    );
    if (!signal.aborted) {
      setStatus(outcome);
    }
  }

  function cancel() {
    running.abort();
    setStatus(null);
  }

  return { status, run, cancel };
}
