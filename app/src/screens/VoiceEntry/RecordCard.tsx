import { LIMITS } from '@pit/core/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Tappable } from '../../components/Tappable';
import { colors } from '../../styles/theme';
import { styles } from './styles';
import { useHoldToRecord, type RecordingHandlers } from './useHoldToRecord';

interface Props extends RecordingHandlers {
  disabled: boolean;
}

export function RecordCard({ disabled, ...handlers }: Props) {
  const { t } = useTranslation('capture');
  const { seconds, tooShort, press, release, tap } = useHoldToRecord(handlers);
  const recording = seconds !== null;
  return (
    <Card style={styles.recordCard}>
      <Tappable
        aria-label={t('voice.hold')}
        disabled={disabled}
        cancelable={false}
        pressRetentionOffset={200}
        onPressIn={press}
        onPressOut={release}
        onPress={tap}
        // Keeps a touch browser's menu away during the hold.
        onLongPress={() => {}}
        style={[styles.microphone, recording && styles.recording]}
        testID="record">
        {!recording && <Gradient kind="button" style={styles.glow} />}
        <View>
          <Icon
            name="microphone"
            size={40}
            color={recording ? colors.onInk : colors.ink}
          />
        </View>
      </Tappable>
      <Label variant="subheading" align="center" aria-live="polite">
        {t(recording ? 'voice.listening' : 'voice.hold')}
      </Label>
      <Label
        variant="small"
        tone={tooShort && !recording ? 'warning' : 'secondary'}
        align="center"
        testID="record-hint">
        {recording
          ? t('voice.elapsed', { seconds, limit: LIMITS.audioSeconds })
          : t(tooShort ? 'voice.tooShort' : 'voice.sent')}
      </Label>
    </Card>
  );
}
