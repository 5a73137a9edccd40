import type { RestorePreview } from '@pit/core/export/preview';
import { dayIn } from '@pit/core/time/calendar';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { ListRow } from '../../components/ListRow';
import { formatDate, formatQuantity } from '../../i18n/format';
import { deviceTimeZone } from '../../i18n/locale';
import { styles } from './styles';

const LISTS = [
  'holdings',
  'payments',
  'series',
  'snapshots',
  'notes',
  'questions',
] as const;

interface Props {
  fileName: string;
  preview: RestorePreview;
}

export function FileSummary({ fileName, preview }: Props) {
  const { t } = useTranslation('settings');
  const { inFile, restored, origin } = preview;
  const date = formatDate(
    dayIn(new Date(preview.exportedAt), deviceTimeZone()),
  );
  const written = (count: number) => formatQuantity(String(count));
  return (
    <>
      <Card flush testID="restore-preview">
        <ListRow
          icon="file-document-outline"
          tint="violet"
          title={fileName}
          detail={t(
            origin === 'phone' ? 'restore.phoneCopy' : 'restore.exportedOn',
            { date },
          )}
        />
        {LISTS.filter(list => inFile[list] > 0).map(list => (
          <ListRow
            key={list}
            divider
            title={t(`restore.counts.${list}`)}
            value={written(inFile[list])}
            valueDetail={
              restored[list] === inFile[list]
                ? undefined
                : t('restore.toRestore', { number: written(restored[list]) })
            }
          />
        ))}
      </Card>
      <Label variant="caption" tone="secondary" style={styles.remark}>
        {t(
          preview.settingsRestored
            ? 'restore.takesSettings'
            : 'restore.keepsSettings',
        )}
      </Label>
    </>
  );
}
