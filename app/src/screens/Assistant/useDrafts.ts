import { Refusal } from '@pit/core/refusal';
import type { Draft } from '@pit/core/schemas/assistant';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAbortable } from '../../hooks/useAbortable';
import { useBackend } from '../../hooks/useBackend';
import { useQuota } from '../../hooks/useQuota';
import { deviceLocale } from '../../i18n/locale';
import { requestDraft, type TextKind } from '../../services/backend/assistant';
import { Cancelled } from '../../services/backend/errors';
import { newId } from '../../services/ids';
import { flushQueue } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';

/** A draft on the screen, with the id under which it would be saved. */
export interface OpenDraft extends Omit<Draft, 'quota'> {
  id: string;
  /** A note's month, or the question. */
  subject: string;
}

/** Asks for one draft at a time, and holds the drafts while the screen is open. */
export function useDrafts(kind: TextKind) {
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const { setQuota } = useQuota();
  const [drafts, setDrafts] = useState<OpenDraft[]>([]);
  const running = useAbortable();
  // A request whose reply never came keeps its id, so it is charged once.
  const [unanswered] = useState(() => new Map<string, string>());

  const call = useMutation({
    async mutationFn(subject: string) {
      const signal = running.begin();
      const id = unanswered.get(subject) ?? newId();
      unanswered.set(subject, id);
      // The server computes the figures, so it needs the latest edits.
      await dispatch(flushQueue());
      const { quota, ...draft } = await requestDraft(backend, {
        kind,
        subject,
        requestId: id,
        locale: deviceLocale(),
        signal,
      });
      unanswered.delete(subject);
      setQuota(quota);
      setDrafts(earlier => [
        ...earlier.filter(({ answered }) => answered),
        { ...draft, id, subject },
      ]);
    },
    onError(error, subject) {
      if (error instanceof Refusal) {
        setQuota(error.extra.quota);
        if (error.code === 'conflict') {
          unanswered.delete(subject);
        }
      }
    },
  });

  return {
    kind,
    drafts,
    /** The subject that is being worked on. */
    pending: call.isPending ? call.variables : null,
    error: call.error instanceof Cancelled ? null : call.error,
    request: call.mutate,
    cancel() {
      running.abort();
      call.reset();
    },
    drop: (id: string) =>
      setDrafts(all => all.filter(draft => draft.id !== id)),
  };
}

export type Drafts = ReturnType<typeof useDrafts>;
