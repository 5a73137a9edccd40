import type { Currency } from '@pit/core/money/currencies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../hooks/useForm';
import { CurrencyList } from '../CurrencyList';
import { PickerBox, type FieldWording } from '../Field';
import { Sheet } from '../Sheet';

interface Props
  extends Partial<FieldWording>, Omit<FieldProps<Currency>, 'value'> {
  value: Currency | null;
}

export function CurrencyField({ value, onChange, ...wording }: Props) {
  const { t } = useTranslation('forms');
  const [open, setOpen] = useState(false);
  const label = wording.label ?? t('currency.label');
  return (
    <>
      <PickerBox
        testID="currency"
        {...wording}
        label={label}
        text={value ? `${value} · ${t(`currency.names.${value}`)}` : ''}
        onOpen={() => setOpen(true)}
      />
      <Sheet tall title={label} visible={open} onClose={() => setOpen(false)}>
        <CurrencyList
          value={value}
          onChange={currency => {
            setOpen(false);
            onChange(currency);
          }}
        />
      </Sheet>
    </>
  );
}
