import { fireOf } from '@pit/core/numbers/fire';
import { gapsOf } from '@pit/core/numbers/gaps';
import { baseOf } from '@pit/core/numbers/numbers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { CaveatList } from '../../components/CaveatList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TabPage } from '../../components/TabPage';
import { useOpen } from '../../hooks/useOpen';
import { useRefresh } from '../../hooks/useRefresh';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { formatMoney } from '../../i18n/format';
import { wordGaps } from '../../i18n/wordGap';
import { useAppSelector } from '../../store/hooks';
import { selectNumbers } from '../../store/selectors/numbers';
import { selectSettings } from '../../store/selectors/portfolio';
import { Assumptions } from './Assumptions';
import { FireCard } from './FireCard';
import { styles } from './styles';
import { useRates } from './useRates';

export function Plan() {
  const { t } = useTranslation('plan');
  const open = useOpen();
  const { refresh } = useRefresh();
  const numbers = useWhileFocused(selectNumbers);
  const settings = useAppSelector(selectSettings);
  const { rates, change } = useRates(settings);
  const warnings = useMemo(
    () =>
      wordGaps(numbers ? gapsOf(numbers) : []).filter(
        ({ tone }) => tone === 'warning',
      ),
    [numbers],
  );

  if (!numbers) {
    return (
      <TabPage title={t('title')} action={null} figure={null}>
        {null}
      </TabPage>
    );
  }
  const currency = baseOf(numbers);
  const fire = fireOf(numbers, rates);
  const { monthlySpending, spendingCurrency } = settings;
  const editSpending = () => open({ screen: 'Spending' });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TabPage
        title={t('title')}
        action={null}
        figure={{
          label: t('target'),
          text: formatMoney(fire.target, currency),
          testID: 'fire-target',
          aside: null,
        }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {Number(monthlySpending) === 0 && (
            <Notice
              text={t('noSpending')}
              action={{ label: t('enterSpending'), onPress: editSpending }}
            />
          )}
          <FireCard
            fire={fire}
            netWorth={formatMoney(numbers.netWorth, currency)}
          />
          <Assumptions rates={rates} onChange={change} />
          <CaveatList caveats={warnings} onOpen={open} onRefresh={refresh} />
          <Card flush>
            <ListRow
              chevron
              icon="cart-outline"
              title={t('spending')}
              value={formatMoney(monthlySpending, spendingCurrency ?? currency)}
              valueTone="secondary"
              onPress={editSpending}
            />
          </Card>
        </ScrollView>
      </TabPage>
    </KeyboardAvoidingView>
  );
}
