import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { BigAmount } from '../../components/BigAmount';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { StackedBar } from '../../components/StackedBar';
import { styles } from './styles';

interface Props extends Pick<ComponentProps<typeof StackedBar>, 'parts'> {
  label: string;
  total: string;
  detail?: string;
}

export function TotalCard({ label, total, detail, parts }: Props) {
  return (
    <Card style={styles.summary}>
      <Label variant="small" weight="medium" tone="secondary">
        {label}
      </Label>
      <BigAmount testID="breakdown-total" text={total} share={0.85} />
      {detail ? (
        <Label variant="small" tone="secondary">
          {detail}
        </Label>
      ) : null}
      <View style={styles.bar}>
        <StackedBar height={10} parts={parts} />
      </View>
    </Card>
  );
}
