import { isTradable } from '@pit/core/schemas/holding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { DateField } from '../../components/DateField';
import { MoreFields } from '../../components/MoreFields';
import { TextField } from '../../components/TextField';
import { PriceField } from './PriceField';
import type { HoldingEditor } from './useHoldingForm';

interface Props extends HoldingEditor {
  /** The manual price is already among the main fields. */
  priceAsked: boolean;
  children: ReactNode;
}

export function OptionalFields({ priceAsked, children, ...editor }: Props) {
  const { t } = useTranslation('holdings');
  const { form, stored, currency, today } = editor;
  const { type, symbol, manualValue } = form.values;
  const tradable = isTradable(type);
  const kind = tradable ? 'tradable' : type === 'deposit' ? type : 'property';
  const keepsPrice =
    tradable && !priceAsked && Boolean(manualValue || stored?.manualValue);
  const inside = [
    'cost',
    'heldSince',
    'withholdingPercent',
    ...(tradable ? (['name'] as const) : []),
    ...(keepsPrice ? (['manualValue'] as const) : []),
  ] as const;
  return (
    <MoreFields
      summary={t(`form.more.${kind}`)}
      hasError={inside.some(name => form.field(name).error)}>
      {tradable && (
        <TextField
          {...form.field('name')}
          label={t('form.name')}
          placeholder={symbol.toUpperCase()}
          optional
          testID="name"
        />
      )}
      {kind !== 'deposit' && (
        <AmountField
          {...form.field('cost')}
          label={t(`form.cost.${kind}`)}
          hint={t('form.costHint')}
          currency={currency}
          optional
          testID="cost"
        />
      )}
      {keepsPrice && <PriceField {...editor} />}
      {children}
      <DateField
        {...form.field('heldSince')}
        label={t('heldSince')}
        hint={t(`form.heldSinceHint.${kind}`)}
        latest={today}
        optional
        testID="held-since"
      />
      {tradable && (
        <AmountField
          {...form.field('withholdingPercent')}
          label={t('withholding')}
          hint={t('form.withholdingHint')}
          unit="%"
          optional
          testID="withholding"
        />
      )}
    </MoreFields>
  );
}
