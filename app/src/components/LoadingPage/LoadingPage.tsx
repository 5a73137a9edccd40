import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Shimmer } from '../Shimmer';

/** Stands in for the records until they are read, or says why they cannot be. */
export function LoadingCard() {
  const { t } = useTranslation('holdings');
  return useAppSelector(selectOffline) ? (
    <Notice icon="cloud-off-outline" text={t('neverLoaded')} />
  ) : (
    <Card>
      <Shimmer height={160} />
    </Card>
  );
}

/** A stack screen that was opened before the records were read. */
export function LoadingPage({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <Page title={title ?? t('loading')}>
      <LoadingCard />
    </Page>
  );
}
