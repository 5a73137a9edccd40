import { CSV_PARTS } from '@pit/core/export/file';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { ListRow } from '../../components/ListRow';
import { useDialog } from '../../hooks/useDialog';
import { useAppSelector } from '../../store/hooks';
import { selectDeleting, selectTier } from '../../store/selectors/session';
import { colors } from '../../styles/theme';
import { DeleteAllForm } from './DeleteAllForm';
import { ExportReport } from './ExportReport';
import { Group } from './Group';
import { styles } from './styles';
import { useExport, type ExportKind } from './useExport';

const deleteAllForm = (close: () => void) => (
  <DeleteAllForm onClose={() => close()} />
);

export function DataGroup() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const dialog = useDialog();
  const pro = useAppSelector(selectTier) === 'pro';
  const deleting = useAppSelector(selectDeleting);
  const { status, run, cancel } = useExport();
  const [csvOpen, setCsvOpen] = useState(false);
  const [last, setLast] = useState<ExportKind>('json');

  function start(kind: ExportKind) {
    setLast(kind);
    void run(kind);
  }

  // Below the row that was tapped, since the rest may be off the screen.
  const report = status && (
    <View style={styles.status}>
      <ExportReport status={status} onCancel={cancel} />
    </View>
  );

  const askToDelete = () =>
    dialog.open({
      title: t('deleteAll.title'),
      message: t('deleteAll.message'),
      content: deleteAllForm,
    });

  return (
    <Group title={t('data.title')}>
      <ListRow
        chevron
        icon="code-json"
        title={t('data.json')}
        onPress={() => start('json')}
        testID="export-json"
      />
      {last === 'json' && report}
      <ListRow
        divider
        chevron={!pro}
        icon="table"
        title={t('data.csv')}
        trailing={
          pro ? (
            <Icon
              name={csvOpen ? 'chevron-up' : 'chevron-down'}
              color={colors.secondary}
            />
          ) : (
            <Gradient kind="button" style={styles.proBadge}>
              <Label variant="caption" weight="bold">
                {t('common:pro')}
              </Label>
            </Gradient>
          )
        }
        onPress={() =>
          pro
            ? setCsvOpen(!csvOpen)
            : navigation.navigate('Paywall', { reason: 'csv' })
        }
        testID="export-csv"
      />
      {pro && csvOpen && (
        <View style={styles.nested}>
          {CSV_PARTS.map(part => (
            <ListRow
              key={part}
              divider
              title={t(`data.${part}`)}
              trailing={
                <Icon name="tray-arrow-down" color={colors.secondary} />
              }
              onPress={() => start(part)}
              testID={`export-${part}`}
            />
          ))}
        </View>
      )}
      {last !== 'json' && report}
      <ListRow
        chevron
        divider
        icon="backup-restore"
        title={t('data.restore')}
        onPress={() => navigation.navigate('Restore')}
        testID="open-restore"
      />
      <ListRow
        divider
        icon="trash-can-outline"
        title={t('data.deleteAll')}
        titleTone="danger"
        detail={deleting ? t('deleteAll.pending') : undefined}
        onPress={askToDelete}
        testID="delete-all"
      />
    </Group>
  );
}
