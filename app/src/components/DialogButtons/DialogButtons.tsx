import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Choices } from '../../hooks/useDialog';
import { Button } from '../Button';
import { styles } from './styles';

interface Props extends Choices {
  onConfirm(): void;
  onCancel(): void;
  disabled?: boolean;
  busy?: boolean;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onCancel,
  ...state
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('cancel')}
        onPress={onCancel}
        style={styles.button}
        testID="dialog-cancel"
      />
      <Button
        {...state}
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        style={styles.button}
        testID="dialog-confirm"
      />
    </View>
  );
}
