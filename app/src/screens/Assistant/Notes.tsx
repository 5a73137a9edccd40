import type { Note } from '@pit/core/schemas/assistant';
import { addMonths, monthOf } from '@pit/core/time/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { useQuota } from '../../hooks/useQuota';
import { formatDate } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectSnapshots } from '../../store/selectors/portfolio';
import { selectToday } from '../../store/selectors/session';
import { CallStatus } from './CallStatus';
import { styles } from './styles';
import type { Drafts } from './useDrafts';
import { DraftWording, SavedWording } from './Wording';

interface Props {
  month: string;
  onMonth(month: string): void;
  /** Undefined until the server has answered. */
  saved: Note[] | undefined;
  drafts: Drafts;
}

export function Notes({ month, onMonth, saved, drafts }: Props) {
  const { t } = useTranslation('assistant');
  const { quota } = useQuota();
  const today = useAppSelector(selectToday);
  const historyStart = useAppSelector(selectSnapshots)[0]?.date ?? today;
  const hasEarlier =
    monthOf(historyStart) < month || saved?.some(note => note.month < month);
  const step = (months: number) =>
    onMonth(monthOf(addMonths(`${month}-01`, months)));
  const kept = saved?.filter(note => note.month === month).reverse() ?? [];
  const open = drafts.drafts
    .filter(({ subject }) => subject === month)
    .reverse();
  const hasNote = kept.length > 0 || open.some(({ answered }) => answered);
  const idle = drafts.pending === null;
  return (
    <>
      <View style={styles.months}>
        <IconButton
          icon="chevron-left"
          label={t('earlierMonth')}
          disabled={!idle || !hasEarlier}
          onPress={() => step(-1)}
          testID="earlier-month"
        />
        <Label
          role="heading"
          aria-level={2}
          variant="heading"
          align="center"
          style={styles.fill}>
          {formatDate(month, 'monthYear')}
        </Label>
        <IconButton
          icon="chevron-right"
          label={t('laterMonth')}
          disabled={!idle || month >= monthOf(today)}
          onPress={() => step(1)}
          testID="later-month"
        />
      </View>
      {saved && idle && !hasNote && (
        <EmptyState
          icon="text-box-outline"
          tint="violet"
          title={t('noNote.title')}
          body={t('noNote.body')}
        />
      )}
      {open.map(draft => (
        <DraftWording key={draft.id} draft={draft} drafts={drafts} />
      ))}
      {kept.map(note => (
        <SavedWording key={`saved:${note.id}`} kind="notes" {...note} />
      ))}
      <CallStatus drafts={drafts} />
      {idle && quota?.notes.remaining !== 0 && (
        <Button
          variant={hasNote ? 'secondary' : 'primary'}
          label={t(hasNote ? 'writeAgain' : 'write')}
          onPress={() => drafts.request(month)}
          testID="write-note"
        />
      )}
    </>
  );
}
