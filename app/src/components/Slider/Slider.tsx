import NativeSlider from '@react-native-community/slider';
import { colors, TOUCH_TARGET } from '../../styles/theme';
import type { SliderProps } from './props';

const look = { height: TOUCH_TARGET };

export function Slider({
  value,
  min,
  max,
  onChange,
  label,
  valueText,
  testID,
}: SliderProps) {
  return (
    <NativeSlider
      tapToSeek
      step={1}
      value={value}
      minimumValue={min}
      maximumValue={max}
      onValueChange={next => onChange(Math.round(next))}
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.ink}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      testID={testID}
      style={look}
    />
  );
}
