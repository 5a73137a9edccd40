import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's part of a card. Its shadow is cut off where the next begins. */
export function CardSlice({ first, last, children }: Props) {
  return (
    <View
      style={[
        styles.slice,
        first && styles.firstSlice,
        last && styles.lastSlice,
      ]}>
      <View
        style={[
          styles.shade,
          first && styles.firstShade,
          last && styles.lastShade,
        ]}
      />
      <View style={[first && styles.firstFace, last && styles.lastFace]}>
        {children}
      </View>
    </View>
  );
}
