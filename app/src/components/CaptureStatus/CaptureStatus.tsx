import { Refusal } from '@pit/core/refusal';
import { useTranslation } from 'react-i18next';
import type { CaptureState } from '../../hooks/useCapture';
import { Unreachable } from '../../services/backend/errors';
import { MediaFailure } from '../../services/media';
import { openAppSettings } from '../../services/permissions';
import { useAppSelector } from '../../store/hooks';
import { selectOffline } from '../../store/selectors/session';
import { Notice } from '../Notice';
import { SlowCall } from '../SlowCall';

interface Props {
  kind: 'screenshot' | 'voice';
  state: CaptureState;
  onCancel(): void;
  /** Offered after a failure that may pass. */
  onRetry?(): void;
}

const mayPass = (error: unknown) =>
  error instanceof Unreachable ||
  (error instanceof Refusal &&
    (error.status >= 500 || error.code === 'conflict'));

function DeviceNotice({ reason }: Pick<MediaFailure, 'reason'>) {
  const { t } = useTranslation('capture');
  const denied = reason === 'imageDenied' || reason === 'microphoneDenied';
  const open = denied ? openAppSettings : null;
  return (
    <Notice
      tone="danger"
      testID="capture-failure"
      text={t(`device.${denied && !open ? 'blockedInBrowser' : reason}`)}
      action={open ? { label: t('device.settings'), onPress: open } : undefined}
    />
  );
}

/** How a reading is going, or why there can be none. */
export function CaptureStatus({ kind, state, onCancel, onRetry }: Props) {
  const { t } = useTranslation(['capture', 'common']);
  const offline = useAppSelector(selectOffline);
  if (state.status === 'reading') {
    return <SlowCall label={t(`${kind}.reading`)} onCancel={onCancel} />;
  }
  if (state.status === 'nothing') {
    return (
      <Notice
        tone="warning"
        testID="nothing-found"
        text={t(`${kind}.nothing`)}
      />
    );
  }
  if (state.status !== 'failed') {
    return offline ? (
      <Notice
        icon="cloud-off-outline"
        testID="capture-offline"
        text={t('offline')}
      />
    ) : null;
  }
  const { error } = state;
  if (error instanceof MediaFailure) {
    return <DeviceNotice reason={error.reason} />;
  }
  const worded = error instanceof Refusal || error instanceof Unreachable;
  return (
    <Notice
      tone="danger"
      testID="capture-failure"
      text={worded ? error.message : t('failed')}
      action={
        onRetry && mayPass(error)
          ? { label: t('common:retry'), onPress: onRetry }
          : undefined
      }
    />
  );
}
