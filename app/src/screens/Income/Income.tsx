import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { MonthBars } from '../../components/MonthBars';
import { NotSavedRows } from '../../components/NotSavedRows';
import { ReceivedRow } from '../../components/ReceivedRow';
import { Segmented } from '../../components/Segmented';
import { TabPage } from '../../components/TabPage';
import { Tappable } from '../../components/Tappable';
import { UpcomingRow } from '../../components/UpcomingRow';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { formatMoney } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import {
  selectBaseCurrency,
  selectReceived,
} from '../../store/selectors/ledgerLists';
import { selectOffline } from '../../store/selectors/session';
import { RecurringRow } from './RecurringRow';
import { styles } from './styles';
import { keyOf, useSections, type IncomeView } from './useSections';

const VIEWS = ['received', 'upcoming'] as const;

export function Income() {
  const { t } = useTranslation(['income', 'common']);
  const navigation = useNavigation();
  const [view, setView] = useState<IncomeView>('received');
  const base = useAppSelector(selectBaseCurrency);
  // The offline badge needs part of the button's room.
  const offline = useAppSelector(selectOffline);
  const received = useWhileFocused(selectReceived);
  const sections = useSections(view, received?.months, base);
  const add = () => navigation.navigate('PaymentForm');
  const ready = base && received && { base, chart: received.chart };

  return (
    <TabPage
      title={t('common:tabs.Income')}
      action={
        <Button
          small
          icon={offline ? undefined : 'plus'}
          label={t(offline ? 'addBrief' : 'add')}
          accessibilityLabel={t('add')}
          onPress={add}
          testID="add-income"
        />
      }
      figure={
        ready && {
          label: t('average'),
          text: formatMoney(ready.chart.average, ready.base),
          testID: 'income-average',
          aside: (
            <Tappable
              accessibilityHint={t('breakdown')}
              onPress={() => navigation.navigate('IncomeBreakdown')}
              style={styles.yearly}>
              <Label variant="small" weight="medium" tone="secondaryOnGradient">
                {t('yearly', {
                  amount: formatMoney(ready.chart.yearly, ready.base),
                })}
              </Label>
              <Icon name="chevron-right" size={16} />
            </Tappable>
          ),
        }
      }>
      {ready && (
        <CardList
          testID="income-list"
          sections={sections}
          keyOf={keyOf}
          renderRow={(row, divider) =>
            'payment' in row ? (
              <ReceivedRow row={row} base={ready.base} divider={divider} />
            ) : 'series' in row ? (
              <RecurringRow {...row} divider={divider} />
            ) : (
              <UpcomingRow due={row} base={ready.base} divider={divider} />
            )
          }
          header={
            <View style={styles.top}>
              <NotSavedRows of="Payment" />
              {ready.chart.kinds.length > 0 && <MonthBars {...ready} />}
              <Segmented<IncomeView>
                variant="underline"
                value={view}
                onChange={setView}
                options={VIEWS.map(value => ({ value, label: t(value) }))}
              />
              {sections.length === 0 && (
                <View style={styles.empty}>
                  <EmptyState
                    icon={
                      view === 'received'
                        ? 'sprout-outline'
                        : 'calendar-blank-outline'
                    }
                    title={t(`empty.${view}.title`)}
                    body={t(`empty.${view}.body`)}
                    action={{ label: t('empty.action'), onPress: add }}
                    testID="no-income"
                  />
                </View>
              )}
              <Label variant="caption" tone="secondary" align="center">
                {t(`note.${view}`)}
              </Label>
            </View>
          }
        />
      )}
    </TabPage>
  );
}
