import type { ReactNode } from 'react';
import { createOverlaySlot } from './overlaySlot';

interface Wording {
  title: string;
  message?: string;
}

export interface Choices {
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming removes something. */
  danger?: boolean;
}

export interface OpenDialog extends Wording {
  key: number;
  /** Custom content, which brings its own `DialogButtons`. */
  content?: ReactNode;
  choices?: Choices & { onConfirm(): void };
  dismiss(): void;
}

const slot = createOverlaySlot<OpenDialog>();
let opened = 0;

type Close<Answer> = (answer?: Answer) => void;

function show<Answer>(
  build: (close: Close<Answer>) => Omit<OpenDialog, 'key' | 'dismiss'>,
): Promise<Answer | undefined> {
  slot.get()?.dismiss();
  return new Promise(resolve => {
    const key = ++opened;
    const close: Close<Answer> = answer => {
      if (slot.get()?.key === key) {
        slot.set(null);
      }
      resolve(answer);
    };
    slot.set({ ...build(close), key, dismiss: () => close() });
  });
}

const dialog = {
  /** Resolves to true only if the user confirms. */
  async confirm({ title, message, ...choices }: Wording & Choices) {
    const answer = await show<true>(close => ({
      title,
      message,
      choices: { ...choices, onConfirm: () => close(true) },
    }));
    return answer ?? false;
  },
  /** Resolves to what the content passes to `close`, or to undefined. */
  open: <Answer>({
    content,
    ...wording
  }: Wording & { content(close: Close<Answer>): ReactNode }) =>
    show<Answer>(close => ({ ...wording, content: content(close) })),
};

/** Asks the user in the app's one alert. A new question replaces an open one. */
export const useDialog = () => dialog;

export const useOpenDialog = slot.useContent;
