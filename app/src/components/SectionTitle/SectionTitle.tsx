import { View } from 'react-native';
import { Label } from '../Label';
import { styles } from './styles';

interface Props {
  title: string;
  /** Grey text at the right, such as the section's total. */
  detail?: string;
  /** The smaller heading of a group of settings. */
  small?: boolean;
}

export function SectionTitle({ title, detail, small }: Props) {
  return (
    <View style={styles.line}>
      <Label
        role="heading"
        aria-level={2}
        variant="subheading"
        style={[styles.text, !small && styles.large]}>
        {title}
      </Label>
      {detail ? (
        <Label variant="small" tone="secondary" style={styles.text}>
          {detail}
        </Label>
      ) : null}
    </View>
  );
}
