import { useTranslation } from 'react-i18next';
import { Page } from '../Page';
import { Shimmer } from '../Shimmer';

/** A stack screen that was opened before the records were read. */
export function LoadingPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('loading')}>
      <Shimmer height={120} />
    </Page>
  );
}
