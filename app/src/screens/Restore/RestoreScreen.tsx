import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { TransferProgress } from '../../components/TransferProgress';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { PreviewPage } from './PreviewPage';
import { styles } from './styles';
import { useRestore } from './useRestore';

export function RestoreScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const offline = useAppSelector(selectOffline);
  const { file, preview, result, progress, failure, choose, restore } =
    useRestore();

  if (result) {
    return (
      <Page title={t('restore.title')}>
        <EmptyState
          icon="check"
          title={t('restore.doneTitle')}
          body={t('restore.done', result.restored)}
          action={{
            label: t('restore.seeNumbers'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
            testID: 'see-numbers',
          }}
          testID="restore-done"
        />
      </Page>
    );
  }
  if (file && preview) {
    return (
      <PreviewPage
        {...{ preview, progress, failure }}
        fileName={file.name}
        onChoose={choose}
        onRestore={restore}
      />
    );
  }
  return (
    <Page title={t('restore.title')}>
      <View style={styles.stack}>
        {failure ? (
          <Notice tone="danger" text={failure} testID="restore-failure" />
        ) : (
          offline && <Notice tone="warning" text={t('restore.offline')} />
        )}
        {progress ? (
          <Card>
            <TransferProgress {...progress} />
          </Card>
        ) : (
          <EmptyState
            icon="backup-restore"
            tint="violet"
            title={t('restore.introTitle')}
            body={t('restore.intro')}
            action={{
              label: t('restore.choose'),
              onPress: choose,
              testID: 'choose-file',
            }}
          />
        )}
      </View>
    </Page>
  );
}
