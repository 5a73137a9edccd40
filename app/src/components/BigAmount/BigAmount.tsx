import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '../../styles/theme';
import { Label } from '../Label';

/** The mean width of a bold digit or separator, as a share of the font size. */
const CHARACTER_WIDTH = 0.6;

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
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, COLUMN_WIDTH) - 2 * space.gutter) * share;
  const wanted = size * Math.min(fontScale, 2);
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
