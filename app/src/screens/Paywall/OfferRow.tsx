import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Tappable } from '../../components/Tappable';
import type { Offer } from '../../services/billing/billing';
import { colors } from '../../styles/theme';
import { styles } from './styles';

interface Props extends Offer {
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
}

export function OfferRow({ product, price, chosen, ...tappable }: Props) {
  const { t } = useTranslation('pro');
  return (
    <Tappable
      {...tappable}
      role="radio"
      aria-checked={chosen}
      testID={`product-${product}`}
      style={[styles.offer, chosen && styles.chosen]}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? colors.ink : colors.control}
      />
      <View style={styles.offerTexts}>
        <View>
          <Label weight="semiBold">{t(`products.${product}`)}</Label>
          <Label variant="caption" tone="secondary">
            {t(price ? `terms.${product}` : `testTerms.${product}`)}
          </Label>
        </View>
        <View>
          {price ? (
            <Label weight="bold">{price}</Label>
          ) : (
            <Chip label={t('test')} />
          )}
        </View>
      </View>
    </Tappable>
  );
}
