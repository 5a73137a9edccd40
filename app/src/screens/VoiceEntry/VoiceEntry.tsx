import { LIMITS } from '@pit/core/limits';
import { sentenceSchema } from '@pit/core/schemas/capture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CaptureStatus } from '../../components/CaptureStatus';
import { FieldGroup } from '../../components/FieldGroup';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { TextField } from '../../components/TextField';
import { useCapture } from '../../hooks/useCapture';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerInfo } from '../../hooks/useServerInfo';
import { readRecording, readSentence } from '../../services/backend/capture';
import type { Media } from '../../services/media';
import { RecordCard } from './RecordCard';
import { styles } from './styles';

const EXAMPLES = ['shares', 'coin', 'cash', 'deposit'] as const;

export function VoiceEntry() {
  const { t } = useTranslation('capture');
  const server = useServerInfo();
  const { state, read, cancel, fail } = useCapture();
  /** A sentence that has had its review, or was heard, is no loss to leave. */
  const [handled, setHandled] = useState('');
  const reading = state.status === 'reading';

  const form = useForm({
    initialValues: { text: '' },
    schema: sentenceSchema,
    async onSave({ text }, typed) {
      const reply = await read(readSentence(text));
      if (reply?.rows.length) {
        setHandled(typed.text);
      }
    },
  });
  const { text } = form.values;
  useLeaveGuard(text.trim() !== '' && text !== handled);

  async function hear(audio: Media) {
    const { transcript } = (await read(readRecording(audio))) ?? {};
    if (transcript && (text === handled || !text.trim())) {
      form.change({ text: transcript });
      setHandled(transcript);
    }
  }

  return (
    <Page
      title={t('voice.title')}
      testID="voice-entry"
      footer={
        <>
          <CaptureStatus kind="voice" state={state} onCancel={cancel} />
          {!reading && (
            <Button
              label={t('voice.read')}
              onPress={form.submit}
              testID="read-sentence"
            />
          )}
        </>
      }>
      <View style={styles.content}>
        {server?.speech && (
          <RecordCard disabled={reading} onRecorded={hear} onFailure={fail} />
        )}
        <FieldGroup>
          <TextField
            {...form.field('text')}
            label={t(server?.speech ? 'voice.orType' : 'voice.type')}
            hint={server?.speech ? undefined : t('voice.dictate')}
            editable={!reading}
            maxLength={LIMITS.questionCharacters}
            returnKeyType="go"
            onSubmitEditing={form.submit}
            testID="sentence"
          />
          <View style={styles.examples}>
            <Label variant="small" weight="medium">
              {t('voice.examples.title')}
            </Label>
            {EXAMPLES.map(example => (
              <Label key={example} variant="small" tone="secondary">
                {t(`voice.examples.${example}`)}
              </Label>
            ))}
          </View>
        </FieldGroup>
        {server && (
          <Label variant="caption" tone="secondary" align="center">
            {t(server.ai ? 'voice.byAi' : 'voice.byRules')}
          </Label>
        )}
      </View>
    </Page>
  );
}
