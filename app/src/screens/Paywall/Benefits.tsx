import { QUOTAS } from '@pit/core/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { colors } from '../../styles/theme';
import { styles } from './styles';

const BENEFITS = ['holdings', 'screenshots', 'assistant', 'csv'] as const;

const ALLOWANCES = {
  screenshots: QUOTAS.screenshots.pro,
  notes: QUOTAS.notes.pro,
  questions: QUOTAS.questions.pro,
};

export function Benefits({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}) {
  const { t } = useTranslation('pro');
  return (
    <Card style={styles.stack}>
      <View style={styles.heading}>
        <Label variant="heading" role="heading">
          {title}
        </Label>
        {detail ? (
          <Label variant="small" tone="secondary" testID="paywall-detail">
            {detail}
          </Label>
        ) : null}
      </View>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check-circle" size={20} color={colors.gain} />
          <Label variant="small" weight="medium" style={styles.grow}>
            {t(`benefits.${benefit}`, ALLOWANCES)}
          </Label>
        </View>
      ))}
    </Card>
  );
}
