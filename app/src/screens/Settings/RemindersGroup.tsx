import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/portfolio';
import { Group } from './Group';
import { PermissionNotice } from './PermissionNotice';
import { useSaveSettings } from './useSaveSettings';

const REMINDERS = [
  { name: 'remindDividends', icon: 'sprout-outline' },
  { name: 'remindMilestones', icon: 'flag-outline' },
  { name: 'remindSunday', icon: 'calendar-blank-outline' },
] as const;

export function RemindersGroup() {
  const { t } = useTranslation('settings');
  const settings = useAppSelector(selectSettings);
  const save = useSaveSettings();
  const { allowed, refused, ask } = usePushPermission();
  return (
    <Group title={t('reminders.title')}>
      {REMINDERS.map(({ name, icon }, index) => (
        <ListRow
          key={name}
          divider={index > 0}
          icon={icon}
          title={t(`reminders.${name}`)}
          trailing={
            <Toggle
              label={t(`reminders.${name}`)}
              value={settings[name]}
              onChange={on => {
                if (on && !allowed) {
                  ask();
                }
                void save({ [name]: on });
              }}
              testID={name}
            />
          }
        />
      ))}
      {allowed === false && REMINDERS.some(({ name }) => settings[name]) && (
        <PermissionNotice refused={refused} onAsk={ask} />
      )}
    </Group>
  );
}
