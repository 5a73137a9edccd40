import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Destination } from '../../config/destination';
import type { HomeWords } from '../../i18n/homeWords';
import { colors } from '../../styles/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { styles } from './styles';

/** What the income card and the coverage card both take. */
export interface FigureCardProps {
  labels: HomeWords['labels'];
  /** Fills a row, rather than half of one. */
  stacked: boolean;
  onOpen(destination: Destination): void;
}

interface Props {
  title: string;
  stacked: boolean;
  onPress(): void;
  children: ReactNode;
}

export function FigureCard({ title, stacked, onPress, children }: Props) {
  return (
    <Card
      onPress={onPress}
      style={[styles.figureCard, !stacked && styles.half]}>
      <View style={styles.cardTitle}>
        <Label variant="small" weight="medium" style={styles.shrink}>
          {title}
        </Label>
        <Icon name="chevron-right" size={16} color={colors.secondary} />
      </View>
      {children}
    </Card>
  );
}
