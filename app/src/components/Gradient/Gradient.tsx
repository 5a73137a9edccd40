import type { ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { GRADIENT_ANGLE, gradients } from '../../styles/theme';

export interface GradientProps extends ViewProps {
  kind?: 'header' | 'button';
}

export function Gradient({ kind = 'header', ...view }: GradientProps) {
  return (
    <LinearGradient
      useAngle
      angle={GRADIENT_ANGLE}
      colors={[...gradients[kind]]}
      {...view}
    />
  );
}
