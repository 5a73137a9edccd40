import { useEffect, useEffectEvent } from 'react';
import { useOpenDialog } from '../../hooks/useDialog';
import { useOpenSnack, useSnackbar } from '../../hooks/useSnackbar';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/selectors/session';
import { Dialog } from './Dialog';
import { Snackbar } from './Snackbar';

/** Mounted once, after the screens. */
export function Overlays() {
  const { hide } = useSnackbar();
  const dialog = useOpenDialog();
  const snack = useOpenSnack();
  const signedOut = useAppSelector(selectSessionStatus) === 'signedOut';
  // Both may name the records of a user whose session has just ended.
  const clear = useEffectEvent(() => {
    dialog?.dismiss();
    hide();
  });
  useEffect(() => {
    if (signedOut) {
      clear();
    }
  }, [signedOut]);

  return (
    <>
      {snack && <Snackbar snack={snack} />}
      {dialog && <Dialog key={dialog.key} dialog={dialog} />}
    </>
  );
}
