import { useOpenDialog } from '../../hooks/useDialog';
import { useOpenSnack } from '../../hooks/useSnackbar';
import { Dialog } from './Dialog';
import { Snackbar } from './Snackbar';

/** Mounted once, after the screens. */
export function Overlays() {
  const dialog = useOpenDialog();
  const snack = useOpenSnack();
  return (
    <>
      {snack && <Snackbar snack={snack} />}
      {dialog && <Dialog key={dialog.key} dialog={dialog} />}
    </>
  );
}
