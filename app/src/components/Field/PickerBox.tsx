import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { colors } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { Field, type FieldWording } from './Field';
import { InputBox } from './InputBox';
import { styles } from './styles';

interface Props extends FieldWording {
  /** The choice in words, or '' for none. */
  text: string;
  icon?: IconName;
  onOpen(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a picker. */
export function PickerBox({
  text,
  icon = 'chevron-down',
  onOpen,
  onClear,
  ...wording
}: Props) {
  const { t } = useTranslation('forms');
  const { label, error, testID } = wording;
  const value = text || t('choose');
  return (
    <Field {...wording}>
      <InputBox invalid={Boolean(error)}>
        <Tappable
          testID={testID}
          aria-label={t('chosen', { label, value })}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={styles.picker}>
          <Label
            numberOfLines={1}
            tone={text ? 'ink' : 'secondary'}
            style={styles.picked}>
            {value}
          </Label>
          <Icon name={icon} color={colors.secondary} />
        </Tappable>
        {onClear && text ? (
          <IconButton
            variant="plain"
            icon="close"
            label={t('clear', { label })}
            onPress={onClear}
          />
        ) : null}
      </InputBox>
    </Field>
  );
}
