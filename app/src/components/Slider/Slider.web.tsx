import { colors, TOUCH_TARGET } from '../../styles/theme';
import type { SliderProps } from './props';

const look = {
  width: '100%',
  height: TOUCH_TARGET,
  margin: 0,
  accentColor: colors.ink,
  cursor: 'pointer',
};

/** The browser's own, which takes the arrow, Home and End keys. */
export function Slider({
  onChange,
  label,
  valueText,
  testID,
  ...range
}: SliderProps) {
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      data-testid={testID}
      onChange={event => onChange(event.currentTarget.valueAsNumber)}
      style={look}
    />
  );
}
