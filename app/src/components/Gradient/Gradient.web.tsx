import { View, type ViewStyle } from 'react-native';
import { GRADIENT_ANGLE, gradients } from '../../styles/theme';
import type { GradientProps } from './Gradient';

export function Gradient({ kind = 'header', style, ...view }: GradientProps) {
  const fill = {
    backgroundImage: `linear-gradient(${GRADIENT_ANGLE}deg, ${gradients[kind].join()})`,
  } as ViewStyle;
  return <View {...view} style={[fill, style]} />;
}
