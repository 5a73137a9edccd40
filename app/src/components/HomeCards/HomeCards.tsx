import { memo } from 'react';
import { View } from 'react-native';
import type { Destination } from '../../config/destination';
import type { Caveat, HomeWords } from '../../i18n/homeWords';
import { holdingLooks, paymentLooks } from '../../styles/kinds';
import { tints } from '../../styles/theme';
import { Card } from '../Card';
import { CaveatList } from '../CaveatList';
import { HistoryCard } from '../HistoryCard';
import type { HomePlace } from '../Home';
import { Label } from '../Label';
import { ListRow } from '../ListRow';
import { StackedBar } from '../StackedBar';
import { FirstHolding } from './FirstHolding';
import { styles } from './styles';

interface Props {
  words: HomeWords;
  place: HomePlace;
  /** About the app's state rather than its numbers. */
  alerts?: readonly Caveat[];
  onOpen(destination: Destination): void;
  onRefresh(): void;
}

/** Everything below the three numbers. */
export const HomeCards = memo(
  ({ words, place, alerts = [], onOpen, onRefresh }: Props) => {
    const { labels, allocation, payments } = words;
    const caveats = [...alerts, ...words.caveats];
    const caveatsOf = (urgent: boolean) => (
      <CaveatList
        caveats={caveats.filter(({ tone }) => (tone !== 'info') === urgent)}
        onOpen={onOpen}
        onRefresh={onRefresh}
      />
    );
    return (
      <>
        {caveatsOf(true)}
        {words.empty ? (
          <FirstHolding
            labels={labels}
            onAdd={() => onOpen({ screen: 'AddMenu' })}
          />
        ) : (
          <HistoryCard
            labels={labels}
            charts={words.charts}
            firstRange={place.chartRange}
            onRange={range => {
              place.chartRange = range;
            }}
          />
        )}
        {allocation.length > 0 && (
          <Card
            testID="allocation"
            onPress={() => onOpen({ screen: 'NetWorthBreakdown' })}
            style={styles.allocation}>
            <Label variant="subheading" weight="semiBold">
              {labels.allocation}
            </Label>
            <StackedBar
              height={10}
              parts={allocation.map(({ type, size }) => ({
                size,
                tint: holdingLooks[type].tint,
              }))}
            />
            <View style={styles.legend}>
              {allocation.map(({ type, label, share }) => (
                <View key={type} style={[styles.line, styles.legendItem]}>
                  <View
                    style={[
                      styles.dot,
                      { backgroundColor: tints[holdingLooks[type].tint].fill },
                    ]}
                  />
                  <Label variant="caption" tone="secondary">
                    {label}
                  </Label>
                  <Label variant="caption" weight="semiBold">
                    {share}
                  </Label>
                </View>
              ))}
            </View>
          </Card>
        )}
        {caveatsOf(false)}
        {payments.length > 0 && (
          <Card
            flush
            testID="next-payments"
            onPress={() => onOpen({ tab: 'Income' })}>
            <Label
              variant="subheading"
              weight="semiBold"
              style={styles.listTitle}>
              {labels.nextPayments}
            </Label>
            {payments.map(({ kind, title, detail, amount, date }, at) => (
              <ListRow
                key={at}
                {...paymentLooks[kind]}
                title={title}
                detail={detail}
                value={amount}
                valueTone="gain"
                valueDetail={date}
                divider={at > 0}
              />
            ))}
          </Card>
        )}
        <Card flush>
          <ListRow
            chevron
            icon="account-multiple-outline"
            tint="cyan"
            title={labels.family}
            detail={labels.familyHint}
            onPress={() => onOpen({ screen: 'Family' })}
          />
        </Card>
      </>
    );
  },
);
