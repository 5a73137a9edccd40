import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useAppSelector } from '../../store/hooks';
import { selectNotSaved } from '../../store/selectors/unsaved';
import { ChangeCard } from './ChangeCard';
import { styles } from './styles';

export function UnsavedChanges() {
  const { t } = useTranslation(['unsaved', 'common']);
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const changes = useAppSelector(selectNotSaved);
  if (changes.length === 0) {
    return (
      <Page title={t('title')}>
        <EmptyState
          icon="cloud-check-outline"
          title={t('empty.title')}
          body={t('empty.body')}
          action={{
            label: t('common:back'),
            onPress: navigation.goBack,
            testID: 'all-decided',
          }}
        />
      </Page>
    );
  }
  return (
    <Page title={t('title')} scroll={false}>
      <FlashList
        data={changes}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <ChangeCard change={item} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
      />
    </Page>
  );
}
