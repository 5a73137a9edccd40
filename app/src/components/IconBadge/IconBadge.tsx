import { View } from 'react-native';
import type { KindLook } from '../../styles/kinds';
import { tints } from '../../styles/theme';
import { Icon } from '../Icon';
import { styles } from './styles';

export function IconBadge({
  icon,
  tint,
  size = 36,
}: KindLook & { size?: number }) {
  const { soft, strong } = tints[tint];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: soft },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={strong} />
    </View>
  );
}
