import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/Card';
import { CaveatList } from '../../components/CaveatList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OfflineBadge } from '../../components/OfflineBadge';
import { Shimmer } from '../../components/Shimmer';
import { TabHeader } from '../../components/TabHeader';
import type { Destination } from '../../config/destination';
import { formatDate } from '../../i18n/format';
import type { Caveat } from '../../i18n/homeWords';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors/session';
import { styles } from './styles';

interface Props {
  offline: boolean;
  alerts: readonly Caveat[];
  onOpen(destination: Destination): void;
  onRefresh(): void;
}

/** Home on a device that has never had the user's numbers. */
export function HomeLoading({ offline, alerts, onOpen, onRefresh }: Props) {
  const { t } = useTranslation(['home', 'common']);
  const today = useAppSelector(selectToday);
  const card = (
    <Card style={styles.card}>
      <Shimmer width="60%" />
      <Shimmer height={58} />
    </Card>
  );
  return (
    <ScrollView>
      <TabHeader
        title={t('labels.title')}
        eyebrow={formatDate(today, 'weekday')}
        action={
          <>
            {offline && <OfflineBadge testID="offline-badge" />}
            <IconButton
              testID="open-settings"
              variant="ink"
              icon="cog-outline"
              label={t('labels.settings')}
              onPress={() => onOpen({ screen: 'Settings' })}
            />
          </>
        }>
        {!offline && (
          <View style={styles.figure}>
            <Shimmer width="60%" height={44} />
            <Shimmer width="40%" height={20} />
          </View>
        )}
      </TabHeader>
      <View style={styles.cards}>
        <CaveatList caveats={alerts} onOpen={onOpen} onRefresh={onRefresh} />
        {offline ? (
          <EmptyState
            icon="cloud-off-outline"
            tint="grey"
            title={t('unreachable.title')}
            body={t('unreachable.body')}
            action={{ label: t('common:retry'), onPress: onRefresh }}
          />
        ) : (
          <>
            <View style={styles.pair}>
              {card}
              {card}
            </View>
            <View style={styles.pair}>{card}</View>
          </>
        )}
      </View>
    </ScrollView>
  );
}
