import {
  SUGGESTED_QUESTIONS,
  type Question,
} from '@pit/core/schemas/assistant';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { Tappable } from '../../components/Tappable';
import { useQuota } from '../../hooks/useQuota';
import { CallStatus } from './CallStatus';
import { styles } from './styles';
import type { Drafts } from './useDrafts';
import { DraftWording, SavedWording } from './Wording';

const PAGE = 20;

interface Props {
  saved: Question[];
  drafts: Drafts;
  /** Tells where the newest question starts, so that it can be scrolled to. */
  onNewestAt(top: number): void;
}

export function Chat({ saved, drafts, onNewestAt }: Props) {
  const { t } = useTranslation('assistant');
  const { quota } = useQuota();
  const [shown, setShown] = useState(PAGE);
  const { pending } = drafts;
  const suggesting = pending === null && quota?.questions.remaining !== 0;
  const suggestions = Object.values(SUGGESTED_QUESTIONS).filter(
    text => !drafts.drafts.some(({ subject }) => subject === text),
  );
  const newestId =
    pending === null && (drafts.drafts.at(-1) ?? saved.at(-1))?.id;
  const asked = (text: string, newest: boolean) => (
    <View
      onLayout={({ nativeEvent }) => newest && onNewestAt(nativeEvent.layout.y)}
      style={[styles.bubble, styles.asked]}>
      <Label selectable>{text}</Label>
    </View>
  );
  return (
    <>
      {saved.length > shown && (
        <Button
          variant="text"
          label={t('earlier')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {saved.slice(-shown).map(({ text, answer, ...stamp }) => (
        <Fragment key={stamp.id}>
          {asked(text, stamp.id === newestId)}
          <SavedWording kind="questions" text={answer} {...stamp} />
        </Fragment>
      ))}
      {drafts.drafts.map(draft => (
        <Fragment key={draft.id}>
          {asked(draft.subject, draft.id === newestId)}
          <DraftWording draft={draft} drafts={drafts} />
        </Fragment>
      ))}
      {pending !== null && asked(pending, true)}
      <CallStatus drafts={drafts} />
      {suggesting && suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <Label variant="caption" weight="medium" tone="secondary">
            {t('suggestions')}
          </Label>
          {suggestions.map(text => (
            <Tappable
              key={text}
              onPress={() => drafts.request(text)}
              style={styles.suggestion}>
              <Label variant="small" weight="medium">
                {text}
              </Label>
            </Tappable>
          ))}
        </View>
      )}
    </>
  );
}
