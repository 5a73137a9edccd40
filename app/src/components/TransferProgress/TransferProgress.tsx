import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../styles/theme';
import { Button } from '../Button';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { styles } from './styles';

interface Props {
  /** The step that is under way. */
  text: string;
  /** Left out for a step whose length is unknown. */
  percent?: number;
  onCancel?(): void;
}

export function TransferProgress({ text, percent, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <View testID="progress" style={styles.box}>
      <View style={styles.line}>
        <ActivityIndicator aria-hidden color={colors.ink} />
        <Label role="status" variant="small" style={styles.text}>
          {text}
        </Label>
        {onCancel && (
          <Button
            small
            variant="quiet"
            label={t('cancel')}
            onPress={onCancel}
          />
        )}
      </View>
      {percent !== undefined && <ProgressBar percent={percent} label={text} />}
    </View>
  );
}
