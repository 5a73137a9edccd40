import { useTranslation } from 'react-i18next';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useOpenSnack } from '../../hooks/useSnackbar';
import { styles } from './styles';

/** The floating button. It makes way for the snackbar. */
export function AddButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('holdings');
  const raised = useOpenSnack() !== null;
  return (
    <Tappable
      aria-label={t('add')}
      testID="add-holding"
      onPress={onPress}
      style={[styles.floating, raised && styles.raised]}>
      <Gradient kind="button" style={styles.disc}>
        <Icon name="plus" size={26} />
      </Gradient>
    </Tappable>
  );
}
