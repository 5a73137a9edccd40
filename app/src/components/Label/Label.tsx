import { Text, type TextProps } from 'react-native';
import { colors } from '../../styles/theme';
import { styles } from './styles';

type Variant =
  'amount' | 'title' | 'heading' | 'subheading' | 'body' | 'small' | 'caption';

export type Tone =
  | 'ink'
  | 'secondary'
  | 'secondaryOnGradient'
  | 'gain'
  | 'danger'
  | 'warning'
  | 'onInk'
  | 'accentOnInk';

interface Props extends TextProps {
  /** Sizes 36, 24, 20, 16 (these four are bold), then 16, 14 and 12. */
  variant?: Variant;
  weight?: 'regular' | 'medium' | 'semiBold' | 'bold';
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Label({
  variant = 'body',
  weight,
  tone = 'ink',
  align,
  style,
  ...text
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        styles[variant],
        weight && styles[weight],
        align && styles[align],
        { color: colors[tone] },
        style,
      ]}
    />
  );
}
