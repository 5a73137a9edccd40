import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CoverageRing } from '../CoverageRing';
import { Label } from '../Label';
import { FigureCard, type FigureCardProps } from './FigureCard';
import { styles } from './styles';

const CHARACTER_WIDTH = 6.2;

interface Props extends FigureCardProps {
  text: string;
  percent: number;
  spending: string | null;
}

export const CoverageCard = memo(
  ({ text, percent, spending, labels, stacked, onOpen }: Props) => {
    const { fontScale } = useWindowDimensions();
    const note = spending ?? labels.enterSpending;
    const longestWord = Math.max(...note.split(' ').map(word => word.length));
    return (
      <FigureCard
        title={labels.coverage}
        stacked={stacked}
        onPress={() =>
          onOpen({ screen: spending ? 'CoverageBreakdown' : 'Spending' })
        }>
        <View style={styles.besideRing}>
          <CoverageRing percent={percent} text={text} />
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
        </View>
      </FigureCard>
    );
  },
);
