import type { Totals } from '@pit/core/schemas/summary';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BigAmount } from '../../components/BigAmount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useBackend } from '../../hooks/useBackend';
import { useDialog } from '../../hooks/useDialog';
import { formatMoney, formatPercent, NO_VALUE } from '../../i18n/format';
import { leaveFamily } from '../../services/backend/family';
import { tints } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  totals: Totals;
  onChanged(): Promise<unknown>;
}

export function Linked({ totals, onChanged }: Props) {
  const { t } = useTranslation('family');
  const backend = useBackend();
  const dialog = useDialog();
  const leave = useMutation({
    mutationFn: () => leaveFamily(backend),
    onSettled: onChanged,
  });
  const { currency, coveragePercent } = totals;
  const money = (amount: string | null) =>
    currency ? formatMoney(amount, currency) : NO_VALUE;

  async function askToLeave() {
    const sure = await dialog.confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      danger: true,
    });
    if (sure) {
      leave.mutate();
    }
  }

  const caption = (text: string) => (
    <Label variant="small" weight="medium" tone="secondary">
      {text}
    </Label>
  );
  return (
    <>
      <Card style={styles.figure}>
        {caption(t('netWorth'))}
        <BigAmount
          share={0.85}
          text={money(totals.netWorth)}
          testID="family-net-worth"
        />
      </Card>
      <Card style={styles.figure}>
        {caption(t('income'))}
        <BigAmount
          size={24}
          share={0.85}
          text={money(totals.monthlyIncome)}
          testID="family-income"
        />
        <Label variant="caption" tone="secondary">
          {t('aMonth')}
        </Label>
      </Card>
      <Card style={styles.figure}>
        {caption(t('coverage'))}
        <BigAmount
          size={24}
          share={0.85}
          text={formatPercent(coveragePercent)}
          testID="family-coverage"
        />
        <ProgressBar
          color={tints.green.fill}
          percent={coveragePercent}
          label={t('coverage')}
        />
        <Label variant="caption" tone="secondary">
          {t(coveragePercent ? 'ofSpending' : 'needsSpending')}
        </Label>
      </Card>
      {!totals.complete && <Notice tone="warning" text={t('incomplete')} />}
      <Label variant="caption" tone="secondary" align="center">
        {t('private')}
      </Label>
      {leave.error && <Notice tone="danger" text={leave.error.message} />}
      <Button
        variant="secondary"
        label={t('leave.button')}
        busy={leave.isPending}
        onPress={askToLeave}
        testID="leave-family"
      />
    </>
  );
}
