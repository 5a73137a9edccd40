import { LIMITS } from '@pit/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Tappable } from '../../components/Tappable';
import { noOutline } from '../../components/TextField/styles';
import { formatQuantity } from '../../i18n/format';
import { colors } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  text: string;
  onChange(text: string): void;
  /** A question is being answered. */
  busy: boolean;
  onSend(question: string): void;
}

export function Composer({ text, onChange, busy, onSend }: Props) {
  const { t } = useTranslation('assistant');
  const [focused, setFocused] = useState(false);
  const question = text.trim();
  const tooLong = question.length > LIMITS.questionCharacters;
  const ready = question !== '' && !tooLong && !busy;
  const send = () => ready && onSend(question);
  return (
    <>
      {tooLong && (
        <Label role="alert" variant="caption" tone="danger">
          {t('tooLong', {
            limit: formatQuantity(String(LIMITS.questionCharacters)),
            length: formatQuantity(String(question.length)),
          })}
        </Label>
      )}
      <View style={[styles.pill, focused && styles.focused]}>
        <TextInput
          aria-label={t('question')}
          placeholder={t('question')}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={2}
          enterKeyHint="send"
          value={text}
          onChangeText={onChange}
          onSubmitEditing={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, noOutline]}
          testID="question"
        />
        <Tappable
          aria-label={t('send')}
          disabled={!ready}
          onPress={send}
          style={[styles.send, !ready && styles.dimmed]}
          testID="send-question">
          <Gradient kind="button" style={styles.sendFace}>
            <Icon name="arrow-up" color={colors.ink} />
          </Gradient>
        </Tappable>
      </View>
    </>
  );
}
