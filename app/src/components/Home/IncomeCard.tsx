import { memo } from 'react';
import { View } from 'react-native';
import type { HomeWords } from '../../i18n/homeWords';
import { paymentLooks } from '../../styles/kinds';
import { BigAmount } from '../BigAmount';
import { Label } from '../Label';
import { StackedBar } from '../StackedBar';
import { FigureCard, type FigureCardProps } from './FigureCard';

interface Props extends FigureCardProps {
  text: string;
  note: string;
  parts: HomeWords['incomeParts'];
}

export const IncomeCard = memo(
  ({ text, note, parts, labels, stacked, onOpen }: Props) => (
    <FigureCard
      title={labels.income}
      stacked={stacked}
      onPress={() => onOpen({ screen: 'IncomeBreakdown' })}>
      <View>
        <BigAmount
          testID="monthly-income"
          text={text}
          size={24}
          share={stacked ? 0.9 : 0.39}
        />
        <Label variant="caption" tone="secondary">
          {note}
        </Label>
      </View>
      <StackedBar
        parts={parts.map(({ kind, size }) => ({
          size,
          tint: paymentLooks[kind].tint,
        }))}
      />
    </FigureCard>
  ),
);
