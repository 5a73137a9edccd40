import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';

/** The caller decides when it shows. Only Home's has the test id. */
export function OfflineBadge({ testID }: { testID?: string }) {
  const { t } = useTranslation();
  return (
    <Chip
      variant="white"
      icon="cloud-off-outline"
      label={t('offline')}
      testID={testID}
    />
  );
}
