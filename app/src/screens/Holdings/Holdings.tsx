import type { HoldingRow } from '@pit/core/holdings/list';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { NotSavedRows } from '../../components/NotSavedRows';
import { PricesAt } from '../../components/PricesAt';
import { TabPage } from '../../components/TabPage';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { formatMoney, formatPercent } from '../../i18n/format';
import { selectHoldingsList } from '../../store/selectors/ledgerLists';
import { AddButton } from './AddButton';
import { FreeSlots } from './FreeSlots';
import { HoldingLine } from './HoldingLine';
import { styles } from './styles';

const keyOf = (row: HoldingRow) => row.holding.id;

export function Holdings() {
  const { t } = useTranslation(['holdings', 'common']);
  const navigation = useNavigation();
  const list = useWhileFocused(selectHoldingsList);
  const add = () => navigation.navigate('AddMenu');

  const sections = useMemo(
    () =>
      list?.groups.map(({ type, total, sharePercent, rows }) => ({
        key: type,
        title: t(`common:holdingTypes.${type}`),
        detail: [
          formatMoney(total, list.currency),
          ...(sharePercent ? [formatPercent(sharePercent)] : []),
        ].join(' · '),
        rows,
      })) ?? [],
    [list, t],
  );
  const leftOut = sections.flatMap(({ rows }) =>
    rows.filter(row => !row.value),
  );

  return (
    <TabPage
      title={t('common:tabs.Holdings')}
      action={<FreeSlots />}
      figure={
        list && {
          label:
            list.currencyCount > 1
              ? t('countIn', {
                  count: list.count,
                  currencies: list.currencyCount,
                })
              : t('count', { count: list.count }),
          text: formatMoney(list.netWorth, list.currency),
          testID: 'holdings-total',
          aside: <PricesAt />,
        }
      }>
      {list && (
        <CardList
          testID="holdings-list"
          sections={sections}
          keyOf={keyOf}
          renderRow={(row, divider) => (
            <HoldingLine row={row} base={list.currency} divider={divider} />
          )}
          header={
            <View style={styles.top}>
              {leftOut.length > 0 && (
                <Notice
                  tone="warning"
                  text={t('incomplete', { count: leftOut.length })}
                  style={styles.block}
                  testID="holdings-incomplete"
                />
              )}
              <NotSavedRows of="Holding" />
              {list.count === 0 && (
                <View style={styles.block}>
                  <EmptyState
                    icon="briefcase-outline"
                    title={t('empty.title')}
                    body={t('empty.body')}
                    action={{ label: t('add'), onPress: add }}
                    testID="no-holdings"
                  />
                </View>
              )}
            </View>
          }
        />
      )}
      <AddButton onPress={add} />
    </TabPage>
  );
}
