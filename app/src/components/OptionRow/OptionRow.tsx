import { colors } from '../../styles/theme';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { styles } from './styles';

interface Props {
  label: string;
  /** Bold text in a column before the label. */
  code?: string;
  chosen: boolean;
  onPress(): void;
  testID?: string;
}

/** One line of a list from which one is chosen. */
export function OptionRow({ label, code, chosen, ...tappable }: Props) {
  return (
    <Tappable
      {...tappable}
      role="radio"
      aria-checked={chosen}
      style={[styles.row, chosen && styles.chosen]}>
      {code ? (
        <Label weight="bold" style={styles.code}>
          {code}
        </Label>
      ) : null}
      <Label weight={chosen ? 'semiBold' : 'regular'} style={styles.label}>
        {label}
      </Label>
      {chosen && <Icon name="check" color={colors.gain} />}
    </Tappable>
  );
}
