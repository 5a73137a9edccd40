import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDate } from '../../i18n/format';
import { clock } from '../../services/clock';
import { colors } from '../../styles/theme';
import { Button } from '../Button';
import { PickerBox } from '../Field';
import { Sheet } from '../Sheet';
import type { DateFieldProps } from './props';

// The pickers work in the phone's zone, so both directions do too.
const localDay = (date: string) => moment(date).toDate();
const dateOf = (day: Date) => moment(day).format('YYYY-MM-DD');

export function DateField({
  value,
  onChange,
  latest,
  ...wording
}: DateFieldProps) {
  const { t } = useTranslation('forms');
  const [shown, setShown] = useState<Date | null>(null);
  const maximumDate = latest ? moment(latest).endOf('day').toDate() : undefined;

  function open() {
    const start = value ? localDay(value) : clock();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: start,
        maximumDate,
        onValueChange: (_, day) => onChange(dateOf(day)),
      });
    } else {
      setShown(start);
    }
  }

  return (
    <>
      <PickerBox
        {...wording}
        icon="calendar-blank-outline"
        text={value && formatDate(value)}
        onOpen={open}
        onClear={wording.optional ? () => onChange('') : undefined}
      />
      {shown && (
        <Sheet visible title={wording.label} onClose={() => setShown(null)}>
          <DateTimePicker
            display="inline"
            themeVariant="light"
            accentColor={colors.gain}
            value={shown}
            maximumDate={maximumDate}
            onValueChange={(_, day) => setShown(day)}
          />
          <Button
            label={t('done')}
            onPress={() => {
              setShown(null);
              onChange(dateOf(shown));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
