import { Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A bottom sheet over the whole screen. */
export function Sheet({
  visible,
  ...panel
}: SheetPanelProps & { visible: boolean }) {
  return visible ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={panel.title}
      onRequestClose={panel.onClose}>
      <SheetPanel {...panel} />
    </Modal>
  ) : null;
}
