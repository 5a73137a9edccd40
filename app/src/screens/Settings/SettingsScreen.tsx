import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LoadingCard } from '../../components/LoadingPage';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useUnsaved } from '../../hooks/useUnsaved';
import { useAppSelector } from '../../store/hooks';
import { selectLoaded } from '../../store/selectors/portfolio';
import { AccountGroup } from './AccountGroup';
import { DataGroup } from './DataGroup';
import { GeneralGroup } from './GeneralGroup';
import { PlanCard } from './PlanCard';
import { RemindersGroup } from './RemindersGroup';
import { styles } from './styles';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const loaded = useAppSelector(selectLoaded);
  const unsaved = useUnsaved('settings');
  return (
    <Page title={t('title')} testID="settings-screen">
      {loaded ? (
        <>
          <PlanCard />
          {unsaved && unsaved.status !== 'waiting' && (
            <Notice
              tone="warning"
              text={t('unsaved')}
              action={{
                label: t('review'),
                onPress: () => navigation.navigate('UnsavedChanges'),
              }}
              style={styles.notice}
            />
          )}
          <GeneralGroup />
          <RemindersGroup />
        </>
      ) : (
        <LoadingCard />
      )}
      <DataGroup />
      <AccountGroup />
    </Page>
  );
}
