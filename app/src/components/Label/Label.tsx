import { memo, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { styles, tones } from './styles';
import { scaleThatFits, TextScaleLimit } from './textScale';

type Variant =
  'amount' | 'title' | 'heading' | 'subheading' | 'body' | 'small' | 'caption';

export type Tone = keyof typeof tones;

interface Props extends TextProps {
  /** Sizes 36, 24, 20, 16 (these four are bold), then 16, 14 and 12. */
  variant?: Variant;
  weight?: 'regular' | 'medium' | 'semiBold' | 'bold';
  tone?: Tone;
  align?: 'center' | 'right';
}

export const Label = memo(
  ({
    variant = 'body',
    weight,
    tone = 'ink',
    align,
    style,
    ...text
  }: Props) => {
    const limit = useContext(TextScaleLimit);
    const words = typeof text.children === 'string' ? text.children : '';
    return (
      <Text
        maxFontSizeMultiplier={scaleThatFits(
          words,
          styles[variant].fontSize,
          limit,
        )}
        {...text}
        style={[
          styles[variant],
          weight && styles[weight],
          align && styles[align],
          tones[tone],
          style,
        ]}
      />
    );
  },
);
