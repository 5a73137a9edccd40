import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Sweep } from './Sweep';
import { styles } from './styles';

interface Props {
  width?: DimensionValue;
  height?: number;
}

/** Stands where something is loading and nothing older can be shown. */
export function Shimmer({ width = '100%', height = 16 }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      testID="shimmer"
      style={[styles.box, { width, height }]}>
      <Sweep height={height} />
    </View>
  );
}
