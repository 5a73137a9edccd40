import type { HoldingDetail } from '@pit/core/holdings/detail';
import { isTradable } from '@pit/core/schemas/holding';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BigAmount } from '../../components/BigAmount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Label } from '../../components/Label';
import { formatMoney, formatPercent } from '../../i18n/format';
import { holdingLooks } from '../../styles/kinds';
import { styles } from './styles';

export function ValueCard({ detail }: { detail: HoldingDetail }) {
  const { t } = useTranslation(['holdings', 'common']);
  const navigation = useNavigation();
  const { holding, value, local, currency, baseCurrency, sharePercent, price } =
    detail;
  const { id, type, symbol, market } = holding;
  const edit = (focus: 'size' | 'price') => () =>
    navigation.navigate('HoldingForm', { id, focus });
  const facts = [
    currency !== baseCurrency && local && formatMoney(local, currency),
    sharePercent && t('detail.share', { share: formatPercent(sharePercent) }),
  ];
  return (
    <Card style={styles.value}>
      <IconBadge {...holdingLooks[type]} size={48} />
      <Label variant="small" tone="secondary" align="center">
        {[
          t(`common:holdingType.${type}`),
          symbol,
          type !== 'crypto' && market && t(`markets.${market}`),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Label>
      <BigAmount
        text={formatMoney(value, baseCurrency)}
        share={0.88}
        testID="holding-value"
      />
      <Label variant="small" tone="secondary" align="center">
        {facts.filter(Boolean).join(' · ')}
      </Label>
      <View style={styles.actions}>
        <Button
          small
          label={t(`detail.resize.${isTradable(type) ? 'tradable' : type}`)}
          onPress={edit('size')}
          testID="edit-size"
        />
        {isTradable(type) && !price?.asOf && (
          <Button
            small
            variant="quiet"
            label={t(price ? 'detail.updatePrice' : 'detail.setPrice')}
            onPress={edit('price')}
            testID="edit-price"
          />
        )}
      </View>
    </Card>
  );
}
