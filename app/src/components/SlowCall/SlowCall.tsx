import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Card } from '../Card';
import { Label } from '../Label';
import { Shimmer } from '../Shimmer';
import { styles } from './styles';

interface Props {
  /** What the server is doing. */
  label: string;
  onCancel(): void;
}

export function SlowCall({ label, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Card testID="slow-call" style={styles.card}>
      <Label weight="semiBold" aria-live="polite">
        {label}
      </Label>
      <Shimmer />
      <Shimmer width="60%" />
      <Button
        variant="secondary"
        label={t('cancel')}
        onPress={onCancel}
        testID="cancel-call"
      />
    </Card>
  );
}
