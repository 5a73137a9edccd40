import { Refusal } from '@pit/core/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Shimmer } from '../../components/Shimmer';
import { useFamily } from '../../hooks/useFamily';
import { Linked } from './Linked';
import { styles } from './styles';
import { Unlinked } from './Unlinked';

export function Family() {
  const { t } = useTranslation(['family', 'common']);
  const { totals, offline, error, reload } = useFamily();
  // A lapse in the connection must lose neither a typed code nor a shown one.
  const [unlinked, setUnlinked] = useState(false);
  if (totals !== undefined && unlinked !== (totals === null)) {
    setUnlinked(totals === null);
  }
  const forbidden = error instanceof Refusal && error.code === 'forbidden';
  const problem = offline
    ? t('offline')
    : forbidden
      ? t('notAvailable')
      : error?.message;
  return (
    <Page gradient={!problem} title={t('title')} testID="family">
      <View style={styles.stack}>
        {problem ? (
          <Notice
            testID="family-problem"
            icon={offline ? 'cloud-off-outline' : undefined}
            tone={offline ? 'info' : 'danger'}
            text={problem}
            action={{ label: t('common:retry'), onPress: reload }}
          />
        ) : null}
        {totals && <Linked totals={totals} onChanged={reload} />}
        {unlinked && <Unlinked onChanged={reload} />}
        {!totals && !unlinked && !problem && (
          <Card>
            <Shimmer height={160} />
          </Card>
        )}
      </View>
    </Page>
  );
}
