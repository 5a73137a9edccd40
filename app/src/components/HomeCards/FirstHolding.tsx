import { View } from 'react-native';
import type { HomeWords } from '../../i18n/homeWords';
import { holdingLooks } from '../../styles/kinds';
import { colors, tints } from '../../styles/theme';
import { EmptyState } from '../EmptyState';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { styles } from './styles';

interface Props {
  labels: HomeWords['labels'];
  onAdd(): void;
}

export function FirstHolding({ labels, onAdd }: Props) {
  return (
    <EmptyState
      title={labels.emptyTitle}
      body={labels.emptyBody}
      action={{ label: labels.addFirst, onPress: onAdd }}
      picture={
        <View style={styles.tiles}>
          <View style={[styles.sideTile, styles.leftTile]}>
            <Icon
              name={holdingLooks.stock.icon}
              size={28}
              color={tints.green.strong}
            />
          </View>
          <Gradient kind="button" style={styles.middleTile}>
            <Icon name="plus" size={32} />
          </Gradient>
          <View style={[styles.sideTile, styles.rightTile]}>
            <Icon
              name={holdingLooks.property.icon}
              size={28}
              color={tints.violet.strong}
            />
          </View>
        </View>
      }>
      <View style={[styles.line, styles.promise]}>
        <Icon name="shield-check-outline" size={16} color={colors.secondary} />
        <Label variant="caption" tone="secondary" style={styles.shrink}>
          {labels.noLogins}
        </Label>
      </View>
    </EmptyState>
  );
}
