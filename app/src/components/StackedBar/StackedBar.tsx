import { View } from 'react-native';
import { tints, type Tint } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  /** Only the sizes relative to each other matter. */
  parts: readonly { size: string | number | null; tint: Tint }[];
  height?: number;
}

/** Decoration for figures that are also written out. */
export function StackedBar({ parts, height = 6 }: Props) {
  const drawn = parts.filter(part => Number(part.size) > 0);
  const total = drawn.reduce((sum, part) => sum + Number(part.size), 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, { height }, total === 0 && styles.empty]}>
      {drawn.map(({ size, tint }, at) => (
        <View
          key={at}
          style={[
            styles.part,
            {
              flexGrow: (100 * Number(size)) / total,
              backgroundColor: tints[tint].fill,
            },
          ]}
        />
      ))}
    </View>
  );
}
