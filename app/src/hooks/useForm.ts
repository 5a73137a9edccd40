import { Refusal } from '@pit/core/refusal';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { fieldError, refusedValue } from '../i18n/fieldError';

/** A save that is over sooner than this never shows as busy. */
const BUSY_AFTER_MS = 150;

export interface FormOptions<Values, Schema extends z.ZodType> {
  initialValues: Values;
  schema: Schema;
  /** Turns what was typed into the schema's input, under the same names. */
  toInput?(values: Values): unknown;
  /** Resolve to false to stay on the form. A rejection is shown. */
  onSave(input: z.output<Schema>, values: Values): Promise<boolean | void>;
  onSaved?(): void;
}

/** What an input component takes from its form. */
export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  onBlur?(): void;
  error?: string;
  /** A new object each time Save stops at this field, which takes the focus. */
  stop?: object;
}

/** What a page needs to know of the form that it holds. */
export interface FormStatus {
  submit(): void;
  saving: boolean;
  /** Why the last Save did nothing. */
  failure: string | null;
}

interface Form<Values> extends FormStatus {
  values: Values;
  dirty: boolean;
  field<Name extends keyof Values & string>(
    name: Name,
  ): FieldProps<Values[Name]>;
  change(values: Partial<Values>): void;
  /** Ends the form with another action than Save, such as removing its record. */
  finishWith(action: () => Promise<void>): Promise<void>;
}

/** A formik form that one of core's schemas checks. */
export function useForm<Values extends object, Schema extends z.ZodType>({
  initialValues,
  schema,
  toInput = values => values,
  onSave,
  onSaved,
}: FormOptions<Values, Schema>): Form<Values> {
  const { t } = useTranslation('forms');
  const [opening] = useState(initialValues);
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [saved, setSaved] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [refused, setRefused] = useState<ReturnType<typeof refusedValue>>(null);
  const [stop, setStop] = useState<{ name?: string }>();
  const busy = useRef(false);

  // Formik's own submit would draw every field three more times.
  const formik = useFormik<Values>({
    initialValues: opening,
    onSubmit() {},
    validateOnChange: false,
    validateOnBlur: false,
  });
  const { values } = formik;

  // Worked out on each draw, since `toInput` may use more than the values.
  const parsed = schema.safeParse(toInput(values));
  const errors: Partial<Record<string, string>> = {};
  for (const issue of parsed.error?.issues ?? []) {
    errors[String(issue.path[0])] ??= fieldError(issue.message);
  }

  function showFailure(error: unknown) {
    const field = error instanceof Refusal ? refusedValue(error.message) : null;
    const reason = error instanceof Error ? error.message : t('failedUnknown');
    setRefused(field);
    setFailure(t('failed', { reason: field?.text ?? reason }));
    return false;
  }

  async function attempt(action: () => Promise<boolean | void>) {
    if (busy.current) {
      return;
    }
    busy.current = true;
    setFailure(null);
    const slow = setTimeout(() => setSaving(true), BUSY_AFTER_MS);
    const done = (await action().catch(showFailure)) !== false;
    clearTimeout(slow);
    busy.current = false;
    setSaving(false);
    setTried(!done);
    setSaved(done);
    if (done) {
      onSaved?.();
    }
  }

  function edit(next: (current: Values) => Values) {
    setSaved(false);
    setRefused(null);
    setStop(undefined);
    setFailure(null);
    void formik.setValues(next);
  }

  return {
    values,
    dirty: formik.dirty && !saved,
    saving,
    failure: tried && !parsed.success ? t('checkFields') : failure,
    change: changed => edit(current => ({ ...current, ...changed })),
    finishWith: attempt,
    field: name => ({
      value: values[name],
      onChange: value => edit(current => ({ ...current, [name]: value })),
      stop: stop?.name === name ? stop : undefined,
      // Passing through an empty field is no mistake yet.
      onBlur: () => {
        void formik.setFieldTouched(name, values[name] !== '');
      },
      error:
        refused?.name === name
          ? refused.text
          : tried || formik.touched[name]
            ? errors[name]
            : undefined,
    }),
    submit() {
      if (parsed.success) {
        void attempt(() => onSave(parsed.data, values));
      } else {
        setTried(true);
        setStop({ name: Object.keys(opening).find(name => errors[name]) });
      }
    },
  };
}
