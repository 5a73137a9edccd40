import { createOverlaySlot } from './overlaySlot';

export interface Snack {
  message: string;
  action?: { label: string; onPress(): void };
}

const slot = createOverlaySlot<Snack>();

const snackbar = {
  /** Shows a short message for five seconds, in place of the one before. */
  show: (snack: Snack) => slot.set(snack),
  hide: () => slot.set(null),
};

export const useSnackbar = () => snackbar;

export const useOpenSnack = slot.useContent;
