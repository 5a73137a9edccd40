import { useWindowDimensions, View } from 'react-native';
import type { Destination } from '../../config/destination';
import type { HomeWords } from '../../i18n/homeWords';
import { CoverageCard } from './CoverageCard';
import { IncomeCard } from './IncomeCard';
import { styles } from './styles';

interface Props {
  words: HomeWords;
  onOpen(destination: Destination): void;
}

export function IncomeAndCoverage({ words, onOpen }: Props) {
  const { fontScale } = useWindowDimensions();
  // Large text and very long amounts get a card's full width.
  const stacked = fontScale > 1.3 || words.income.length > 14;
  const shared = { labels: words.labels, stacked, onOpen };
  return (
    <View style={[styles.pair, stacked && styles.stacked]}>
      <IncomeCard
        {...shared}
        text={words.income}
        note={words.incomeNote}
        parts={words.incomeParts}
      />
      <CoverageCard
        {...shared}
        text={words.coverage}
        percent={words.coverageSize}
        spending={words.spending}
      />
    </View>
  );
}
