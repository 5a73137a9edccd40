/** A choice among the whole numbers from `min` to `max`. */
export interface SliderProps {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  label: string;
  /** What a screen reader says for the value. */
  valueText: string;
  testID?: string;
}
