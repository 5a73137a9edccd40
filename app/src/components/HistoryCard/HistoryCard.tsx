import { useState } from 'react';
import { View } from 'react-native';
import type { ChartWords, HomeWords } from '../../i18n/homeWords';
import { Card } from '../Card';
import { Label } from '../Label';
import { Segmented } from '../Segmented';
import { HistoryLine } from './HistoryLine';
import { styles } from './styles';

interface Props {
  labels: HomeWords['labels'];
  charts: readonly ChartWords[];
  firstRange: string;
  onRange(range: string): void;
}

export function HistoryCard({ labels, charts, firstRange, onRange }: Props) {
  const [range, setRange] = useState(firstRange);
  const chart = charts.find(each => each.range === range);
  return (
    <Card testID="history" style={styles.card}>
      <View style={styles.top}>
        <View style={styles.titles}>
          <Label variant="subheading" weight="semiBold">
            {labels.history}
          </Label>
          {chart?.change && (
            <Label
              variant="caption"
              weight="semiBold"
              tone={chart.change.falling ? 'danger' : 'gain'}>
              {chart.change.text}
            </Label>
          )}
        </View>
        {charts.length > 0 && (
          <Segmented
            variant="compact"
            label={labels.history}
            options={charts.map(each => ({
              value: each.range,
              label: each.label,
            }))}
            value={range}
            onChange={chosen => {
              setRange(chosen);
              onRange(chosen);
            }}
          />
        )}
      </View>
      {chart ? (
        <View accessible role="img" aria-label={chart.summary}>
          <HistoryLine points={chart.points} />
          <View style={styles.axis}>
            {chart.axis.map((label, at) => (
              <Label
                key={at}
                variant="caption"
                tone="secondary"
                maxFontSizeMultiplier={1.2}>
                {label}
              </Label>
            ))}
          </View>
        </View>
      ) : (
        <Label variant="small" tone="secondary">
          {labels.noHistory}
        </Label>
      )}
    </Card>
  );
}
