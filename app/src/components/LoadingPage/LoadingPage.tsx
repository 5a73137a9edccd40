import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Shimmer } from '../Shimmer';

/** A stack screen that was opened before the records were read. */
export function LoadingPage({ title }: { title?: string }) {
  const { t } = useTranslation(['common', 'holdings']);
  const offline = useAppSelector(selectOffline);
  return (
    <Page title={title ?? t('loading')}>
      {offline ? (
        <Notice icon="cloud-off-outline" text={t('holdings:neverLoaded')} />
      ) : (
        <Card>
          <Shimmer height={160} />
        </Card>
      )}
    </Page>
  );
}
