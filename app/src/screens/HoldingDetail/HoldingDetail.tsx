import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { useDeleteHolding } from '../../components/DeleteHolding';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LoadingPage } from '../../components/LoadingPage';
import { Page } from '../../components/Page';
import type { StackParams } from '../../config/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHoldingDetail } from '../../store/selectors/ledgerLists';
import { selectLoaded } from '../../store/selectors/portfolio';
import { Facts } from './Facts';
import { IncomeHistory } from './IncomeHistory';
import { Notices } from './Notices';
import { PositionLog } from './PositionLog';
import { styles } from './styles';
import { ValueCard } from './ValueCard';

export function HoldingDetail() {
  const { t } = useTranslation(['holdings', 'common']);
  const navigation = useNavigation();
  const { id } = useRoute<RouteProp<StackParams, 'HoldingDetail'>>().params;
  const loaded = useAppSelector(selectLoaded);
  const detail = useAppSelector(state => selectHoldingDetail(state, id));
  const remove = useDeleteHolding();

  if (!loaded) {
    return <LoadingPage />;
  }
  if (!detail) {
    return (
      <Page title={t('detail.title')}>
        <EmptyState
          icon="briefcase-off-outline"
          tint="grey"
          title={t('detail.gone')}
          body={t('detail.goneBody')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  const { holding } = detail;
  return (
    <Page
      gradient
      title={holding.name}
      testID="holding-detail"
      action={
        <IconButton
          icon="pencil-outline"
          label={t('form.edit')}
          onPress={() => navigation.navigate('HoldingForm', { id })}
          testID="edit-holding"
        />
      }>
      <View style={styles.cards}>
        <ValueCard detail={detail} />
        <Notices detail={detail} />
        <Facts detail={detail} />
      </View>
      <IncomeHistory detail={detail} />
      <PositionLog holding={holding} />
      <Card flush style={styles.remove}>
        <ListRow
          icon="trash-can-outline"
          title={t('remove.label')}
          titleTone="danger"
          testID="delete-holding"
          onPress={async () => (await remove(holding)) && navigation.goBack()}
        />
      </Card>
    </Page>
  );
}
