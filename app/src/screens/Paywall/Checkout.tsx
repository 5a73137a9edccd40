import type { Product } from '@pit/core/schemas/account';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useBillingCall } from '../../hooks/useBilling';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { Offer } from '../../services/billing/billing';
import { OfferRow } from './OfferRow';
import { styles } from './styles';

export function Checkout({ offers }: { offers: [Offer, ...Offer[]] }) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const [choice, setChoice] = useState<Product>('yearly');
  const chosen = offers.find(offer => offer.product === choice) ?? offers[0];
  const buying = useBillingCall((billing, product: Product) =>
    billing.purchase(product),
  );
  const buy = () =>
    buying.mutateAsync(chosen.product).then(
      outcome => {
        if (outcome === 'bought') {
          snackbar.show({ message: t('bought') });
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }
      },
      // Shown below, from `buying.error`.
      () => {},
    );

  return (
    <>
      <View role="radiogroup" aria-label={t('choose')} style={styles.offers}>
        {offers.map(offer => (
          <OfferRow
            key={offer.product}
            {...offer}
            chosen={offer === chosen}
            disabled={buying.isPending}
            onPress={() => setChoice(offer.product)}
          />
        ))}
      </View>
      {!chosen.price && <Notice icon="flask-outline" text={t('testAbout')} />}
      {buying.data === 'pending' && <Notice text={t('pending')} />}
      {buying.error && <Notice tone="danger" text={buying.error.message} />}
      <Button
        label={chosen.price ? t('buy', { price: chosen.price }) : t('buyTest')}
        busy={buying.isPending}
        onPress={buy}
        testID="buy"
      />
    </>
  );
}
