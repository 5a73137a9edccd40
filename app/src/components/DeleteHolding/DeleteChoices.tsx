import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../Checkbox';
import { DialogButtons } from '../DialogButtons';

export function DeleteChoices(props: {
  close(answer?: { mistake: boolean }): void;
}) {
  const { t } = useTranslation(['holdings', 'common']);
  const [mistake, setMistake] = useState(false);
  return (
    <>
      <Checkbox
        label={t('remove.mistake')}
        detail={t('remove.mistakeDetail')}
        value={mistake}
        onChange={setMistake}
        testID="mistake"
      />
      <DialogButtons
        danger
        confirmLabel={t('common:delete')}
        onConfirm={() => props.close({ mistake })}
        onCancel={() => props.close()}
      />
    </>
  );
}
