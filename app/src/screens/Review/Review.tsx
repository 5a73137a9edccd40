import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import type { StackParams } from '../../config/routes';
import { RowCard } from './RowCard';
import { styles } from './styles';
import { useReview } from './useReview';

export function Review() {
  const { t } = useTranslation('capture');
  const { rows } = useRoute<RouteProp<StackParams, 'Review'>>().params;
  const { items, plan, confirm, upgrade, busy, failure } = useReview(rows);
  const { add, update, incomplete } = plan.counts;
  const count = add + update + incomplete;
  return (
    <Page
      title={t('review.title')}
      testID="review"
      footer={
        <>
          {plan.overLimit > 0 && (
            <Notice
              tone="warning"
              testID="over-limit"
              text={t('review.overLimit', { count: plan.overLimit })}
              action={{ label: t('upgrade'), onPress: upgrade }}
            />
          )}
          {failure && (
            <Notice tone="danger" text={failure} testID="review-failure" />
          )}
          <Button
            label={
              count > 0 || busy
                ? t(busy ? 'review.saving' : 'review.confirm', { count })
                : t('review.nothingToSave')
            }
            disabled={count === 0 && !busy}
            busy={busy}
            onPress={confirm}
            testID="confirm-review"
          />
        </>
      }>
      <View style={styles.list}>
        <Label variant="small" tone="secondary">
          {t('review.found', { count: rows.length })}
        </Label>
        {items.map(item => (
          <RowCard key={item.row.id} {...item} />
        ))}
      </View>
    </Page>
  );
}
