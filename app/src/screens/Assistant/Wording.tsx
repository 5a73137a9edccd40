import type { Note } from '@pit/core/schemas/assistant';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { Notice } from '../../components/Notice';
import { useBackend } from '../../hooks/useBackend';
import { useDialog } from '../../hooks/useDialog';
import { formatTime } from '../../i18n/format';
import {
  deleteText,
  saveText,
  type TextKind,
} from '../../services/backend/assistant';
import { useAppSelector } from '../../store/hooks';
import { selectNow } from '../../store/selectors/session';
import { styles } from './styles';
import type { Drafts, OpenDraft } from './useDrafts';
import { SAVED_TEXTS } from './useSavedTexts';

interface Props extends Pick<Note, 'text' | 'wordedBy'> {
  kind: TextKind;
  /** Says whether it is saved. */
  state: string;
  error: Error | null;
  children: ReactNode;
}

/** Keeps a line from ending between a sign and its amount. */
const signsJoined = (text: string) =>
  text.replace(/([-+−])(?=[^\sa-z\d])/g, '$1\u2060');

/** A note fills the width, and an answer is a bubble of the chat. */
function Wording({ kind, text, wordedBy, state, error, children }: Props) {
  const { t } = useTranslation('assistant');
  return (
    <View
      style={[styles.bubble, kind === 'notes' ? styles.note : styles.answer]}>
      <Label selectable testID="wording">
        {signsJoined(text)}
      </Label>
      <View style={styles.wrap}>
        <Chip label={state} />
        <Chip label={t(`wordedBy.${wordedBy}`)} />
        <View style={styles.actions}>{children}</View>
      </View>
      {error && <Notice tone="danger" text={error.message} />}
    </View>
  );
}

export function DraftWording({
  draft,
  drafts: { kind, drop },
}: {
  draft: OpenDraft;
  drafts: Drafts;
}) {
  const { t } = useTranslation(['assistant', 'common']);
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { id, subject, text, wordedBy } = draft;
  const save = useMutation({
    async mutationFn() {
      const fields =
        kind === 'notes'
          ? { month: subject, text }
          : { text: subject, answer: text };
      await saveText(backend, kind, { id, wordedBy, ...fields });
      await queryClient.invalidateQueries(SAVED_TEXTS);
      drop(id);
    },
  });
  if (!draft.answered) {
    return <Notice text={text} testID="no-result" />;
  }
  return (
    <Wording
      {...{ kind, text, wordedBy }}
      state={t('draft')}
      error={save.error}>
      <Button
        small
        variant="quiet"
        label={t('discard')}
        disabled={save.isPending}
        onPress={() => drop(id)}
        testID="discard-draft"
      />
      <Button
        small
        label={t('common:save')}
        busy={save.isPending}
        onPress={() => save.mutate()}
        testID="save-draft"
      />
    </Wording>
  );
}

export function SavedWording({
  kind,
  id,
  createdAt,
  text,
  wordedBy,
}: Omit<Note, 'month'> & { kind: TextKind }) {
  const { t } = useTranslation(['assistant', 'common']);
  const backend = useBackend();
  const dialog = useDialog();
  const queryClient = useQueryClient();
  const time = formatTime(createdAt, useAppSelector(selectNow));
  const remove = useMutation({
    async mutationFn() {
      const sure = await dialog.confirm({
        title: t('remove.title'),
        message: t('remove.message'),
        confirmLabel: t('common:delete'),
        danger: true,
      });
      if (sure) {
        await deleteText(backend, kind, id);
        await queryClient.invalidateQueries(SAVED_TEXTS);
      }
    },
  });
  return (
    <Wording
      {...{ kind, text, wordedBy }}
      state={t('saved', { time })}
      error={remove.error}>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={t('common:delete')}
        disabled={remove.isPending}
        onPress={() => remove.mutate()}
        testID="delete-saved"
      />
    </Wording>
  );
}
