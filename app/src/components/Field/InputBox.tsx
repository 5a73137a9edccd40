import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

interface Props {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

export function InputBox({ focused, invalid, children }: Props) {
  return (
    <View
      style={[
        styles.box,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}>
      {children}
    </View>
  );
}
