import { monthOf } from '@pit/core/time/calendar';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import {
  Label,
  PINNED_TEXT_SCALE,
  TextScaleLimit,
} from '../../components/Label';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Segmented } from '../../components/Segmented';
import { Shimmer } from '../../components/Shimmer';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useQuota } from '../../hooks/useQuota';
import { useServerInfo } from '../../hooks/useServerInfo';
import type { TextKind } from '../../services/backend/assistant';
import { useAppSelector } from '../../store/hooks';
import { selectOffline, selectToday } from '../../store/selectors/session';
import { space } from '../../styles/theme';
import { Chat } from './Chat';
import { Composer } from './Composer';
import { Notes } from './Notes';
import { styles } from './styles';
import { useDrafts } from './useDrafts';
import { useSavedTexts } from './useSavedTexts';

const KINDS = ['notes', 'questions'] as const;

export function Assistant() {
  const { t } = useTranslation(['assistant', 'common']);
  const { bottom } = useSafeAreaInsets();
  const offline = useAppSelector(selectOffline);
  const today = useAppSelector(selectToday);
  const queryClient = useQueryClient();
  const server = useServerInfo();
  const { quota } = useQuota();
  const saved = useSavedTexts();
  const notes = useDrafts('notes');
  const answers = useDrafts('questions');
  const [kind, setKind] = useState<TextKind>('notes');
  const [month, setMonth] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const asking = kind === 'questions';

  const hasDraft = [...notes.drafts, ...answers.drafts].some(
    ({ answered }) => answered,
  );
  useLeaveGuard(hasDraft || typed.trim() !== '');

  const list = useRef<ScrollView>(null);
  const showTurn = (top: number) =>
    list.current?.scrollTo({ y: top - space.md, animated: false });

  // The text stays in the box until it has an answer, so no failure loses it.
  const send = (question: string) =>
    answers.request(question, {
      onSuccess: () => setTyped(now => (now.trim() === question ? '' : now)),
    });

  return (
    <Page
      scroll={false}
      title={t('title')}
      testID="assistant"
      footer={
        asking && (
          <Composer
            text={typed}
            onChange={setTyped}
            busy={answers.pending !== null}
            onSend={send}
          />
        )
      }>
      <View style={styles.top}>
        <Segmented<TextKind>
          label={t('title')}
          value={kind}
          onChange={setKind}
          options={KINDS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        />
        <TextScaleLimit.Provider value={PINNED_TEXT_SCALE}>
          <View style={styles.counters}>
            {quota &&
              KINDS.map(each => (
                <Chip
                  key={each}
                  label={t(`left.${each}`, quota[each])}
                  testID={`${each}-left`}
                />
              ))}
          </View>
        </TextScaleLimit.Provider>
      </View>
      <ScrollView
        key={kind}
        keyboardShouldPersistTaps="handled"
        ref={list}
        contentContainerStyle={[
          styles.content,
          !asking && { paddingBottom: bottom + space.xl },
        ]}>
        {server && (asking || !server.ai) && (
          <Label variant="caption" tone="secondary" align="center">
            {server.ai ? t('privacy') : t(`noAi.${kind}`)}
          </Label>
        )}
        {saved.error && (
          <Notice
            tone={offline ? 'info' : 'danger'}
            text={offline ? t('offline') : saved.error.message}
            action={{
              label: t('common:retry'),
              onPress: () => queryClient.invalidateQueries(),
            }}
          />
        )}
        {saved.isPending ? (
          <Card>
            <Shimmer height={160} />
          </Card>
        ) : asking ? (
          <Chat
            saved={saved.data?.questions ?? []}
            drafts={answers}
            onNewestAt={showTurn}
          />
        ) : (
          <Notes
            month={month ?? monthOf(today)}
            onMonth={setMonth}
            saved={saved.data?.notes}
            drafts={notes}
          />
        )}
      </ScrollView>
    </Page>
  );
}
