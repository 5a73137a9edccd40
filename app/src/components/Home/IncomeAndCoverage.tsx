import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Destination } from '../../config/destination';
import type { HomeWords } from '../../i18n/homeWords';
import { paymentLooks } from '../../styles/kinds';
import { colors } from '../../styles/theme';
import { BigAmount } from '../BigAmount';
import { Card } from '../Card';
import { CoverageRing } from '../CoverageRing';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { StackedBar } from '../StackedBar';
import { styles } from './styles';

const CHARACTER_WIDTH = 6.2;

interface Props {
  words: HomeWords;
  onOpen(destination: Destination): void;
}

export function IncomeAndCoverage({ words, onOpen }: Props) {
  const { labels, spending } = words;
  const { fontScale } = useWindowDimensions();
  const note = spending ?? labels.enterSpending;
  const longestWord = Math.max(...note.split(' ').map(word => word.length));
  // Large text and very long amounts get a card's full width.
  const stacked = fontScale > 1.3 || words.income.length > 14;
  const card = (title: string, to: Destination, content: ReactNode) => (
    <Card
      onPress={() => onOpen(to)}
      style={[styles.figureCard, !stacked && styles.half]}>
      <View style={styles.cardTitle}>
        <Label variant="small" weight="medium" style={styles.shrink}>
          {title}
        </Label>
        <Icon name="chevron-right" size={16} color={colors.secondary} />
      </View>
      {content}
    </Card>
  );
  return (
    <View style={[styles.pair, stacked && styles.stacked]}>
      {card(
        labels.income,
        { screen: 'IncomeBreakdown' },
        <>
          <View>
            <BigAmount
              testID="monthly-income"
              text={words.income}
              size={24}
              share={stacked ? 0.9 : 0.39}
            />
            <Label variant="caption" tone="secondary">
              {words.incomeNote}
            </Label>
          </View>
          <StackedBar
            parts={words.incomeParts.map(({ kind, size }) => ({
              size,
              tint: paymentLooks[kind].tint,
            }))}
          />
        </>,
      )}
      {card(
        labels.coverage,
        { screen: spending ? 'CoverageBreakdown' : 'Spending' },
        <View style={styles.besideRing}>
          <CoverageRing percent={words.coverageSize} text={words.coverage} />
          <Label
            variant="caption"
            weight={spending ? 'regular' : 'semiBold'}
            tone={spending ? 'secondary' : 'ink'}
            style={[
              styles.spending,
              // Drops below the ring rather than break an amount in two.
              { flexBasis: longestWord * CHARACTER_WIDTH * fontScale },
            ]}>
            {note}
          </Label>
        </View>,
      )}
    </View>
  );
}
