import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '../../styles/theme';
import { CHARACTER_WIDTH, Label, useTextScale } from '../Label';

interface Props {
  text: string;
  size?: number;
  /** How much of the column's width, between its gutters, it may fill. */
  share?: number;
  testID?: string;
}

/**
 * A figure on one line, set smaller when it is long. The line keeps its height,
 * so a new figure moves nothing.
 */
export function BigAmount({ text, size = 36, share = 1, testID }: Props) {
  const { width } = useWindowDimensions();
  const room = (Math.min(width, COLUMN_WIDTH) - 2 * space.gutter) * share;
  const wanted = size * useTextScale();
  const fontSize = Math.min(wanted, room / (text.length * CHARACTER_WIDTH));
  return (
    <Label
      testID={testID}
      variant="amount"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(wanted * 1.22) }}>
      {text}
    </Label>
  );
}
