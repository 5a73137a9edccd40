import type { Fire } from '@pit/core/numbers/fire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { ProgressBar } from '../../components/ProgressBar';
import { formatPercent, formatQuantity } from '../../i18n/format';
import { tints } from '../../styles/theme';
import { styles } from './styles';

export function FireCard({ fire, netWorth }: { fire: Fire; netWorth: string }) {
  const { t } = useTranslation('plan');
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View>
          <Label variant="small" weight="medium" tone="secondary">
            {t('progress')}
          </Label>
          <Label variant="title" testID="fire-progress">
            {formatPercent(fire.progressPercent)}
          </Label>
        </View>
        <View style={styles.right}>
          <Label variant="small" weight="medium" tone="secondary">
            {t('yearsToGo')}
          </Label>
          <Label variant="title" testID="fire-years">
            {fire.status === 'not_reachable'
              ? t('notReachable')
              : formatQuantity(fire.yearsToGo)}
          </Label>
        </View>
      </View>
      <ProgressBar
        height={10}
        color={tints.green.fill}
        percent={fire.progressPercent}
        label={t('progress')}
      />
      <Label variant="small" tone="secondary">
        {`${t('have', { netWorth })} ${t(`status.${fire.status}`)}`}
      </Label>
    </Card>
  );
}
