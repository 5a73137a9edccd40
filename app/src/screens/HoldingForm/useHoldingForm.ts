import { inputOf } from '@pit/core/holdings/toInput';
import type { Currency } from '@pit/core/money/currencies';
import { Refusal } from '@pit/core/refusal';
import { holdingInputSchema, isTradable } from '@pit/core/schemas/holding';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { StackParams } from '../../config/routes';
import { useAtOpening, useOpenedRevision } from '../../hooks/useAtOpening';
import { usePageForm } from '../../hooks/usePageForm';
import { useSymbolLookup, type Lookup } from '../../hooks/useSymbolLookup';
import { useWrite } from '../../hooks/useWrite';
import { newId } from '../../services/ids';
import { useAppSelector } from '../../store/hooks';
import { selectHolding } from '../../store/selectors/portfolio';
import { selectToday } from '../../store/selectors/session';
import { selectUnsaved } from '../../store/selectors/unsaved';
import { currencyOf, inputFrom, valuesOf } from './values';

export type HoldingFormParams = NonNullable<StackParams['HoldingForm']>;

const hasNoSource = ({ status }: Lookup) =>
  status === 'unknown' || status === 'no_source';

const pricedByHandSchema = holdingInputSchema.refine(
  input => Boolean(input.manualValue),
  { path: ['manualValue'], error: 'is required' },
);

export function useHoldingForm(params: HoldingFormParams, base: Currency) {
  const navigation = useNavigation();
  const { save } = useWrite();
  const today = useAppSelector(selectToday);
  const [id] = useState(() => params.id ?? newId());
  const baseRevision = useOpenedRevision(id);
  const unsaved = useAtOpening(state => selectUnsaved(state, id));
  const stored = useAtOpening(state => selectHolding(state, id));
  const [initialValues] = useState(() =>
    valuesOf(
      !params.focus &&
        unsaved &&
        'write' in unsaved &&
        unsaved.write.op === 'putHolding'
        ? unsaved.write.input
        : stored
          ? inputOf(stored)
          : { type: 'stock' },
      today,
    ),
  );

  // The schema depends on the lookup, which depends on what is typed.
  const [typed, setTyped] = useState(initialValues);
  const { lookup, awaitLookup } = useSymbolLookup(
    isTradable(typed.type) ? typed.market : null,
    typed.symbol,
  );
  const needsPrice = (answer: Lookup) =>
    params.focus !== 'size' && hasNoSource(answer);
  const currency = currencyOf(typed, lookup.quote, base);

  const form = usePageForm({
    initialValues,
    schema:
      needsPrice(lookup) || params.focus === 'price'
        ? pricedByHandSchema
        : holdingInputSchema,
    toInput: values =>
      inputFrom(values, {
        stored,
        currency,
        today,
        confirmsPrice: params.focus === 'price',
      }),
    async onSave(input) {
      const answer = params.focus ? lookup : await awaitLookup();
      if (needsPrice(answer) && !input.manualValue) {
        return false;
      }
      // A cost or a price was typed beside the currency that was shown.
      const inShownCurrency = input.cost || input.manualValue;
      try {
        await save({
          op: 'putHolding',
          id,
          baseRevision,
          input: inShownCurrency
            ? input
            : { ...input, currency: currencyOf(typed, answer.quote, base) },
        });
        return true;
      } catch (error) {
        if (error instanceof Refusal && error.code === 'free_limit') {
          navigation.navigate('Paywall', { reason: 'limit' });
          return false;
        }
        throw error;
      }
    },
  });
  if (form.values !== typed) {
    setTyped(form.values);
  }

  return {
    form,
    stored,
    lookup,
    currency,
    today,
    needsPrice: needsPrice(lookup),
  };
}

/** What every part of the form is given. */
export type HoldingEditor = ReturnType<typeof useHoldingForm>;
