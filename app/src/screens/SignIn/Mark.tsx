import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { colors } from '../../styles/theme';
import { styles } from './styles';

export function Mark({ icon }: { icon: IconName }) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={44} color={colors.accentOnInk} />
    </View>
  );
}
