import {
  planReview,
  writesOf,
  type Choice,
  type PlannedRow,
} from '@pit/core/imports/review';
import type { ReviewRow } from '@pit/core/schemas/review';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOpen } from '../../hooks/useOpen';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../store/hooks';
import { selectPortfolio } from '../../store/selectors/portfolio';
import { selectTier, selectToday } from '../../store/selectors/session';
import type { HoldingValues } from '../HoldingForm/values';
import { editedRow, editedValues, type Edits } from './editedRow';

export interface ReviewItem extends PlannedRow {
  values: HoldingValues;
  /** Its editor is showing. */
  open: boolean;
  toggle(): void;
  edit(edits: Edits): void;
  choose(choice: Choice): void;
}

/** The list under review. Nothing is saved before `confirm`. */
export function useReview(found: ReviewRow[]) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const openScreen = useOpen();
  const snackbar = useSnackbar();
  const { saveAll } = useWrite();
  const { holdings } = useAppSelector(selectPortfolio);
  const tier = useAppSelector(selectTier);
  const today = useAppSelector(selectToday);
  const [edits, setEdits] = useState<Record<string, Edits>>({});
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  const [step, setStep] = useState<'open' | 'tried' | 'saving' | 'saved'>(
    'open',
  );
  const [failure, setFailure] = useState<string | null>(null);
  // A second tap can come before React draws the button as busy.
  const saving = useRef(false);

  const drafts = found.map(row => {
    const values = editedValues(row, edits[row.id] ?? {}, today);
    return { values, row: editedRow(row, edits[row.id] ?? {}, values) };
  });
  const rows = drafts.map(draft => draft.row);
  const plan = planReview(rows, choices, { holdings, tier });
  const incomplete = plan.rows.find(row => row.outcome === 'incomplete');
  const [openId, setOpenId] = useState(incomplete?.row.id);

  // Reading a screenshot again would cost another of the month's imports.
  const costly = found[0]?.source === 'screenshot';
  useLeaveGuard(step !== 'saved' && (costly || Object.keys(edits).length > 0));
  useEffect(() => {
    if (step === 'saved') {
      openScreen({ tab: 'Holdings' });
    }
  }, [step, openScreen]);

  const items = plan.rows.flatMap((planned, index): ReviewItem | [] => {
    const { id } = planned.row;
    const values = drafts[index]?.values;
    return values
      ? {
          ...planned,
          values,
          open: openId === id,
          toggle: () => setOpenId(openId === id ? undefined : id),
          edit: change =>
            setEdits(all => ({ ...all, [id]: { ...all[id], ...change } })),
          choose: choice => setChoices(all => ({ ...all, [id]: choice })),
        }
      : [];
  });

  const upgrade = () => navigation.navigate('Paywall', { reason: 'limit' });

  async function save() {
    const writes = writesOf(plan);
    saving.current = true;
    setFailure(null);
    setStep('saving');
    try {
      await saveAll(writes);
      snackbar.show({ message: t('review.saved', { count: writes.length }) });
      setStep('saved');
    } catch (error) {
      saving.current = false;
      setFailure(error instanceof Error ? error.message : t('failed'));
      setStep('tried');
    }
  }

  function confirm() {
    if (incomplete) {
      setOpenId(incomplete.row.id);
      setStep('tried');
    } else if (plan.overLimit > 0) {
      upgrade();
    } else if (!saving.current) {
      void save();
    }
  }

  return {
    items,
    plan,
    confirm,
    upgrade,
    busy: step === 'saving' || step === 'saved',
    failure: step === 'tried' && incomplete ? t('review.incomplete') : failure,
  };
}
