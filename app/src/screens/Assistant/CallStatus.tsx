import { Refusal } from '@pit/core/refusal';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SlowCall } from '../../components/SlowCall';
import { useOpen } from '../../hooks/useOpen';
import { useQuota } from '../../hooks/useQuota';
import { useAppSelector } from '../../store/hooks';
import { selectTier } from '../../store/selectors/session';
import type { Drafts } from './useDrafts';

/** How a request is going, or why there can be none. */
export function CallStatus({
  drafts: { kind, pending, error, cancel },
}: {
  drafts: Drafts;
}) {
  const { t } = useTranslation('assistant');
  const open = useOpen();
  const tier = useAppSelector(selectTier);
  const { quota } = useQuota();
  if (pending !== null) {
    return <SlowCall label={t(`working.${kind}`)} onCancel={cancel} />;
  }
  if (error && !(error instanceof Refusal && error.code === 'quota')) {
    return <Notice tone="danger" text={error.message} testID="call-failure" />;
  }
  const upgrade = {
    label: t('getPro'),
    onPress: () => open({ screen: 'Paywall', params: { reason: 'quota' } }),
  };
  return quota?.[kind].remaining === 0 ? (
    <Notice
      text={t(`noneLeft.${kind}`)}
      action={tier === 'free' ? upgrade : undefined}
      testID="none-left"
    />
  ) : null;
}
