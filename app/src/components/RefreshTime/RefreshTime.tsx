import { colors } from '../../styles/theme';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { Spinner } from './Spinner';
import { styles } from './styles';

interface Props {
  text: string;
  /** Tells a screen reader what a tap does. */
  action: string;
  refreshing: boolean;
  onPress(): void;
}

export function RefreshTime({ text, action, refreshing, onPress }: Props) {
  const color = colors.secondaryOnGradient;
  return (
    <Tappable
      testID="refresh"
      aria-label={`${text}. ${action}`}
      aria-busy={refreshing}
      onPress={onPress}
      style={styles.button}>
      {refreshing ? (
        <Spinner color={color} />
      ) : (
        <Icon name="refresh" size={16} color={color} />
      )}
      <Label
        variant="caption"
        weight="medium"
        tone="secondaryOnGradient"
        style={styles.text}>
        {text}
      </Label>
    </Tappable>
  );
}
