import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { IconName } from '../../styles/kinds';
import { colors } from '../../styles/theme';

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = colors.ink }: IconProps) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
