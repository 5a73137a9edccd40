import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { openAppSettings } from '../../services/permissions';
import { space } from '../../styles/theme';

const look = { margin: space.md, marginTop: 0 };

interface Props {
  /** Asking has been tried, and the answer was no. */
  refused: boolean;
  onAsk(): void;
}

/** The way forward while reminders are on and notifications are not allowed. */
export function PermissionNotice({ refused, onAsk }: Props) {
  const { t } = useTranslation('reminders');
  const open = openAppSettings;
  const advice = !refused
    ? { text: t('notAllowed'), action: { label: t('allow'), onPress: onAsk } }
    : open
      ? {
          text: t('blocked'),
          action: { label: t('openSettings'), onPress: open },
        }
      : { text: t('blockedInBrowser') };
  return (
    <Notice
      {...advice}
      icon="bell-off-outline"
      style={look}
      testID="reminder-permission"
    />
  );
}
