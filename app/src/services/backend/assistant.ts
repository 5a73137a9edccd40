import {
  draftSchema,
  savedTextsSchema,
  type Note,
  type Question,
} from '@pit/core/schemas/assistant';
import type { Backend } from './client';

/** Outlasts the server's own limit for the AI endpoint. */
const TIMEOUT_MS = 130_000;

export type TextKind = 'notes' | 'questions';

/** A note or an answered question, before the server has dated it. */
export type Unsaved = Omit<Note, 'createdAt'> | Omit<Question, 'createdAt'>;

interface DraftRequest {
  kind: TextKind;
  /** A note's month, or the question. */
  subject: string;
  requestId: string;
  locale: string;
  signal: AbortSignal;
}

export const fetchSavedTexts = (backend: Backend) =>
  backend.request({
    method: 'GET',
    path: '/assistant',
    reply: savedTextsSchema,
  });

export const requestDraft = (
  backend: Backend,
  { kind, subject, signal, ...stamp }: DraftRequest,
) =>
  backend.request({
    method: 'POST',
    path: `/${kind}/draft`,
    body: { ...stamp, [kind === 'notes' ? 'month' : 'text']: subject },
    signal,
    timeoutMs: TIMEOUT_MS,
    reply: draftSchema,
  });

export const saveText = (
  backend: Backend,
  kind: TextKind,
  { id, ...body }: Unsaved,
) => backend.request({ method: 'PUT', path: `/${kind}/${id}`, body });

export const deleteText = (backend: Backend, kind: TextKind, id: string) =>
  backend.request({ method: 'DELETE', path: `/${kind}/${id}` });
