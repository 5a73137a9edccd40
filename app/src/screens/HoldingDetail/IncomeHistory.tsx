import type { HoldingDetail } from '@pit/core/holdings/detail';
import { isTradable } from '@pit/core/schemas/holding';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { ListRow } from '../../components/ListRow';
import { ReceivedRow } from '../../components/ReceivedRow';
import { SectionTitle } from '../../components/SectionTitle';
import { UpcomingRow } from '../../components/UpcomingRow';
import { formatMoney } from '../../i18n/format';
import { styles } from './styles';

const FIRST_SHOWN = 6;
const SHOWN_PER_TAP = 36;
const NOTED = ['estimated', 'dividends_pending', 'no_dividend_source'] as const;

export function IncomeHistory({ detail }: { detail: HoldingDetail }) {
  const { t } = useTranslation(['holdings', 'income']);
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { holding, payments, upcoming, gaps, baseCurrency: base } = detail;
  const paysDividends = isTradable(holding.type) && holding.type !== 'crypto';
  const notes = [
    ...NOTED.filter(kind => gaps.some(gap => gap.kind === kind)).map(kind =>
      t(`detail.note.${kind}`),
    ),
    ...(paysDividends
      ? [
          t(
            Number(holding.withholdingPercent) > 0
              ? 'detail.note.withheld'
              : 'detail.note.beforeTax',
          ),
        ]
      : []),
  ];
  return (
    <>
      {upcoming.length > 0 && (
        <>
          <SectionTitle title={t('income:upcoming')} />
          <Card flush>
            {upcoming.map((due, index) => (
              <UpcomingRow
                key={due.key}
                due={due}
                base={base}
                divider={index > 0}
                byDate
              />
            ))}
          </Card>
        </>
      )}
      <SectionTitle
        title={t('detail.history')}
        detail={
          payments.length > 0
            ? formatMoney(detail.received, base)
            : t('detail.noHistory')
        }
      />
      <Card flush>
        <ListRow
          icon="plus"
          tint="grey"
          title={t('income:add')}
          onPress={() =>
            navigation.navigate('PaymentForm', { holdingId: holding.id })
          }
          testID="add-holding-income"
        />
        {payments.slice(0, shown).map(row => (
          <ReceivedRow
            key={row.payment.id}
            row={row}
            base={base}
            divider
            byDate
          />
        ))}
        {payments.length > shown && (
          <Button
            variant="text"
            label={t('detail.earlier')}
            onPress={() => setShown(shown + SHOWN_PER_TAP)}
          />
        )}
      </Card>
      {notes.length > 0 && (
        <Label variant="caption" tone="secondary" style={styles.note}>
          {notes.join(' ')}
        </Label>
      )}
    </>
  );
}
