import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotSavedName } from '../../hooks/useNotSavedName';
import { useAppSelector } from '../../store/hooks';
import { selectNotSaved, type NotSaved } from '../../store/selectors/unsaved';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { styles } from './styles';

const LISTED = 5;

function Row({ change, divider }: { change: NotSaved; divider: boolean }) {
  const { t } = useTranslation('unsaved');
  const navigation = useNavigation();
  const reason = change.code === 'free_limit' ? change.code : change.status;
  return (
    <ListRow
      icon="cloud-alert-outline"
      tint="coral"
      title={useNotSavedName(change)}
      detail={t(`brief.${reason}`)}
      detailTone="danger"
      chevron
      divider={divider}
      onPress={() => navigation.navigate('UnsavedChanges')}
      testID="not-saved-row"
    />
  );
}

/** The refused and conflicting changes of a list, apart from its totals. */
export function NotSavedRows({ of }: { of: 'Holding' | 'Payment' }) {
  const { t } = useTranslation('unsaved');
  const changes = useAppSelector(selectNotSaved).filter(({ write }) =>
    write.op.endsWith(of),
  );
  return changes.length === 0 ? null : (
    <View style={styles.section}>
      <SectionTitle
        title={t('notSaved')}
        detail={t('outsideTotals', { count: changes.length })}
      />
      <Card flush>
        {changes.slice(0, LISTED).map((change, index) => (
          <Row key={change.key} change={change} divider={index > 0} />
        ))}
      </Card>
    </View>
  );
}
