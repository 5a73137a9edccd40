import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { colors } from '../../styles/theme';
import type { IconProps } from './Icon';

/** The build cuts the font and its map down to the names in the source. */
export function Icon({ name, size = 20, color = colors.ink }: IconProps) {
  return (
    <span
      aria-hidden
      className="icon"
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{ color, fontSize: size }}
    />
  );
}
