import type { Currency } from '@pit/core/money/currencies';
import { paymentInputSchema } from '@pit/core/schemas/payment';
import { useState } from 'react';
import type { StackParams } from '../../config/routes';
import { useAtOpening, useOpenedRevision } from '../../hooks/useAtOpening';
import { usePageForm } from '../../hooks/usePageForm';
import { useWrite } from '../../hooks/useWrite';
import { newId } from '../../services/ids';
import { selectPortfolio } from '../../store/selectors/portfolio';
import { selectToday } from '../../store/selectors/session';
import { selectUnsaved } from '../../store/selectors/unsaved';
import {
  inputFrom,
  rescoped,
  USUAL_KIND,
  valuesOf,
  type PaymentValues,
} from './values';

export type PaymentFormParams = NonNullable<StackParams['PaymentForm']>;

/** The records behind the form, as they were when it opened. */
function useOpening(id: string, holdingId: string | undefined, base: Currency) {
  return useAtOpening(state => {
    const { payments, series, holdings } = selectPortfolio(state);
    const unsaved = selectUnsaved(state, id);
    const payment = payments.find(paid => paid.id === id && !paid.deletedAt);
    const seriesId = payment?.seriesId ?? id;
    const entry = series.find(one => one.id === seriesId && !one.deletedAt);
    const holding = holdings.find(held => held.id === holdingId);
    const kind = holding ? USUAL_KIND[holding.type] : 'rent';
    const refused =
      unsaved && 'write' in unsaved && unsaved.write.op === 'putPayment'
        ? unsaved.write.input
        : undefined;
    const one = payment && { ...payment, recurring: false };
    const blank = {
      kind,
      holdingId,
      amount: '',
      currency: holding?.currency ?? base,
      payDate: selectToday(state),
      recurring: kind === 'rent',
    };
    const values = valuesOf(
      refused ?? one ?? entry ?? blank,
      entry && !payment ? 'series' : 'one',
    );
    return { payment, entry, values };
  });
}

export function usePaymentForm(params: PaymentFormParams, base: Currency) {
  const { save } = useWrite();
  const [id] = useState(() => params.id ?? newId());
  const { payment, entry, values } = useOpening(id, params.holdingId, base);
  const seriesId = entry?.id ?? id;
  const targets = {
    one: { id, baseRevision: useOpenedRevision(id) },
    series: { id: seriesId, baseRevision: useOpenedRevision(seriesId) },
  };

  const form = usePageForm({
    initialValues: values,
    schema: paymentInputSchema,
    toInput: inputFrom,
    onSave: (input, { scope }) =>
      save({ op: 'putPayment', ...targets[scope], input }),
  });

  const { scope } = form.values;
  const openedAs = {
    one: values,
    series: entry ? valuesOf(entry, 'series') : values,
  };
  return {
    form,
    payment,
    entry,
    rescope: (next: PaymentValues['scope']) =>
      form.change(rescoped(form.values, openedAs[scope], openedAs[next])),
    target: targets[scope],
  };
}

export type PaymentEditor = ReturnType<typeof usePaymentForm>;
