import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RestorePurchase } from '../../components/RestorePurchase';
import { Shimmer } from '../../components/Shimmer';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Unreachable } from '../../services/backend/errors';
import { Benefits } from './Benefits';
import { Checkout } from './Checkout';
import { SmallPrint } from './SmallPrint';
import { styles } from './styles';
import { usePaywall } from './usePaywall';

export function Paywall() {
  const { t } = useTranslation(['pro', 'common']);
  const snackbar = useSnackbar();
  const { shop, owned, detail, offers } = usePaywall();
  const [first, ...others] = offers;
  const held = shop.data?.entitlement;
  const subscription = held?.expiresAt && held.store !== 'local' ? held : null;
  const manage = shop.data?.billing.manage;
  const offline = shop.error instanceof Unreachable;

  return (
    <Page gradient title={t('title')} testID="paywall">
      <View style={styles.stack}>
        <Benefits title={t(owned ? 'owned' : 'pitch')} detail={detail} />
        {shop.isPending && owned !== 'lifetime' && (
          <Card>
            <Shimmer height={164} />
          </Card>
        )}
        {shop.error && (
          <Notice
            tone="warning"
            icon={offline ? 'cloud-off-outline' : undefined}
            text={offline ? t('offline') : shop.error.message}
            action={{ label: t('common:retry'), onPress: () => shop.refetch() }}
          />
        )}
        {subscription && manage && (
          <Button
            variant="secondary"
            label={t('manage')}
            onPress={() =>
              manage(subscription).catch(({ message }: Error) =>
                snackbar.show({ message }),
              )
            }
          />
        )}
        {first && subscription && <Notice text={t('cancelYourself')} />}
        {first && <Checkout offers={[first, ...others]} />}
        {shop.isSuccess && !first && !owned && (
          <Notice icon="cellphone" text={t('notSoldHere')} />
        )}
        <RestorePurchase />
        {first?.price ? <SmallPrint /> : null}
      </View>
    </Page>
  );
}
