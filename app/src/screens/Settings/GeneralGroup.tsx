import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyList } from '../../components/CurrencyList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useLinked } from '../../hooks/useFamily';
import { formatMoney } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/portfolio';
import { Group } from './Group';
import { TimeZoneList, zoneLabel } from './TimeZoneList';
import { useSaveSettings } from './useSaveSettings';

export function GeneralGroup() {
  const { t } = useTranslation(['settings', 'family']);
  const navigation = useNavigation();
  const settings = useAppSelector(selectSettings);
  const save = useSaveSettings();
  const linked = useLinked();
  const [sheet, setSheet] = useState<'currency' | 'zone' | null>(null);
  const { monthlySpending, spendingCurrency } = settings;
  const close = () => setSheet(null);
  const choose: typeof save = patch => {
    close();
    return save(patch);
  };

  return (
    <Group title={t('general.title')}>
      <ListRow
        chevron
        icon="currency-eur"
        title={t('general.baseCurrency')}
        value={settings.baseCurrency ?? t('general.notSet')}
        valueTone="secondary"
        onPress={() => setSheet('currency')}
        testID="base-currency"
      />
      <ListRow
        chevron
        divider
        icon="cart-outline"
        title={t('general.spending')}
        value={
          monthlySpending && spendingCurrency
            ? formatMoney(monthlySpending, spendingCurrency)
            : t('general.notSet')
        }
        valueTone="secondary"
        onPress={() => navigation.navigate('Spending')}
        testID="open-spending"
      />
      <ListRow
        chevron
        divider
        icon="clock-outline"
        title={t('general.timeZone')}
        value={zoneLabel(settings.timeZone)}
        valueTone="secondary"
        onPress={() => setSheet('zone')}
        testID="time-zone"
      />
      <ListRow
        chevron
        divider
        icon="account-multiple-outline"
        title={t('general.family')}
        value={
          linked === undefined
            ? undefined
            : t(linked ? 'family:state.linked' : 'family:state.unlinked')
        }
        valueTone="secondary"
        onPress={() => navigation.navigate('Family')}
        testID="open-family"
      />
      <Sheet
        tall
        title={t('general.baseCurrency')}
        visible={sheet === 'currency'}
        onClose={close}>
        <CurrencyList
          value={settings.baseCurrency}
          onChange={baseCurrency => choose({ baseCurrency })}
        />
      </Sheet>
      <Sheet
        tall
        title={t('general.timeZone')}
        visible={sheet === 'zone'}
        onClose={close}>
        <TimeZoneList
          value={settings.timeZone}
          onChange={timeZone => choose({ timeZone })}
        />
      </Sheet>
    </Group>
  );
}
