import LinearGradient from 'react-native-linear-gradient';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { COLUMN_WIDTH, gradients } from '../../styles/theme';

const Placeholder = createShimmerPlaceholder(LinearGradient);

export function Sweep({ height }: { height: number }) {
  return (
    <Placeholder
      width={COLUMN_WIDTH}
      height={height}
      shimmerColors={[...gradients.shimmer]}
    />
  );
}
