import { useWindowDimensions, View } from 'react-native';
import { Label } from '../Label';
import { RingDrawing } from './RingDrawing';
import { styles } from './styles';

const SIZE = 72;
const STROKE = 7;

export function CoverageRing({
  percent,
  text,
}: {
  percent: number;
  text: string;
}) {
  const scale = Math.min(useWindowDimensions().fontScale, 2);
  const fontSize = scale * Math.min(15, 78 / text.length);
  return (
    <View style={styles.ring}>
      <View aria-hidden>
        <RingDrawing
          percent={percent}
          size={SIZE * scale}
          stroke={STROKE * scale}
        />
      </View>
      <Label
        testID="coverage"
        weight="bold"
        allowFontScaling={false}
        style={[styles.figure, { fontSize, lineHeight: 20 * scale }]}>
        {text}
      </Label>
    </View>
  );
}
