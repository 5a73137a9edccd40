import { View } from 'react-native';
import type { Destination } from '../../config/destination';
import type { HomeWords } from '../../i18n/homeWords';
import { clock } from '../../services/clock';
import { colors } from '../../styles/theme';
import { BigAmount } from '../BigAmount';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { RefreshTime } from '../RefreshTime';
import { TabHeader } from '../TabHeader';
import { Tappable } from '../Tappable';
import { styles } from './styles';

/** Keeps the date's line open while there is no date to write in it. */
const BLANK_LINE = '\u00a0';

interface Props {
  words: HomeWords;
  offline: boolean;
  refreshing: boolean;
  onOpen(destination: Destination): void;
  onRefresh(): void;
}

export function HomeTop({
  words,
  offline,
  refreshing,
  onOpen,
  onRefresh,
}: Props) {
  const { labels, change, incomplete, sample, prices } = words;
  const current = clock().getTime() < words.validUntil;
  return (
    <TabHeader
      title={labels.title}
      eyebrow={current ? words.date : BLANK_LINE}
      action={
        <>
          {offline && (
            <Chip
              testID="offline-badge"
              variant="white"
              icon="cloud-off-outline"
              label={labels.offline}
            />
          )}
          <IconButton
            testID="open-settings"
            variant="ink"
            icon="cog-outline"
            label={labels.settings}
            onPress={() => onOpen({ screen: 'Settings' })}
          />
        </>
      }>
      <Tappable onPress={() => onOpen({ screen: 'NetWorthBreakdown' })}>
        <View style={styles.line}>
          <Label variant="small" weight="medium" tone="secondaryOnGradient">
            {labels.netWorth}
          </Label>
          <Icon
            name="chevron-right"
            size={16}
            color={colors.secondaryOnGradient}
          />
          {sample ? <Chip tone="ink" label={sample} /> : null}
        </View>
        <BigAmount testID="net-worth" text={words.netWorth} />
      </Tappable>
      <View style={[styles.spread, styles.status]}>
        {incomplete ? (
          <Chip
            variant="onGradient"
            tone="warning"
            icon="alert-outline"
            label={incomplete}
            style={styles.statusChip}
          />
        ) : change ? (
          <Chip
            testID="month-change"
            variant="onGradient"
            tone={change.falling ? 'danger' : 'gain'}
            icon={change.falling ? 'trending-down' : 'trending-up'}
            label={change.text}
            style={styles.statusChip}
          />
        ) : null}
        {offline && words.empty ? (
          <Label
            variant="caption"
            weight="medium"
            tone="secondaryOnGradient"
            style={styles.shrink}>
            {labels.willSync}
          </Label>
        ) : (
          <RefreshTime
            text={current ? prices.today : prices.later}
            action={labels.refresh}
            refreshing={refreshing}
            onPress={onRefresh}
          />
        )}
      </View>
    </TabHeader>
  );
}
