import { Refusal } from '@pit/core/refusal';
import { useFormik, type FormikErrors } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { fieldError } from '../i18n/fieldError';

interface Options<Values, Schema extends z.ZodType> {
  initialValues: Values;
  schema: Schema;
  /** Turns what was typed into the schema's input, under the same names. */
  toInput?(values: Values): unknown;
  /** Resolve to false to stay on the form. A rejection is shown. */
  onSave(input: z.output<Schema>, values: Values): Promise<boolean | void>;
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
  dirty: boolean;
  saving: boolean;
  saved: boolean;
  /** Why the last Save did nothing. */
  failure: string | null;
}

interface Form<Values> extends FormStatus {
  values: Values;
  field<Name extends keyof Values & string>(
    name: Name,
  ): FieldProps<Values[Name]>;
  change(values: Partial<Values>): void;
  /** Ends the form with another action than Save, such as removing its record. */
  finishWith(action: () => Promise<void>): Promise<void>;
}

/** The write rules refuse a value as "field: problem". */
function refusedField(error: unknown) {
  const [, name, problem] =
    (error instanceof Refusal && /^(\w+): (.+)$/.exec(error.message)) || [];
  return name && problem ? { name, text: fieldError(problem) } : null;
}

/** A formik form that one of core's schemas checks. */
export function useForm<Values extends object, Schema extends z.ZodType>({
  initialValues,
  schema,
  toInput = values => values,
  onSave,
}: Options<Values, Schema>): Form<Values> {
  const { t } = useTranslation('forms');
  const [opening] = useState(initialValues);
  const [saved, setSaved] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [refused, setRefused] = useState<ReturnType<typeof refusedField>>(null);
  const [stop, setStop] = useState<{ name?: string }>({});
  // A second tap can come before React draws the button as busy.
  const submitting = useRef(false);

  function errorsOf(values: Values) {
    const errors: Partial<Record<string, string>> = {};
    for (const issue of schema.safeParse(toInput(values)).error?.issues ?? []) {
      errors[String(issue.path[0])] ??= fieldError(issue.message);
    }
    return errors;
  }

  async function attempt(action: () => Promise<boolean | void>) {
    try {
      setSaved((await action()) !== false);
    } catch (error) {
      const field = refusedField(error);
      const reason =
        error instanceof Error ? error.message : t('failedUnknown');
      setRefused(field);
      setFailure(t('failed', { reason: field?.text ?? reason }));
    }
  }

  const formik = useFormik<Values>({
    initialValues: opening,
    validate: values => errorsOf(values) as FormikErrors<Values>,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: values =>
      attempt(() => onSave(schema.parse(toInput(values)), values)),
  });

  // Worked out on each draw, since `toInput` may use more than the values.
  const errors = errorsOf(formik.values);
  const tried = formik.submitCount > 0 && !saved;
  const blocked = tried && Object.keys(errors).length > 0;

  function edit(next: (current: Values) => Values) {
    setSaved(false);
    setRefused(null);
    setStop({});
    setFailure(null);
    void formik.setValues(next);
  }

  return {
    values: formik.values,
    dirty: formik.dirty && !saved,
    saving: formik.isSubmitting,
    saved,
    failure: blocked ? t('checkFields') : failure,
    change: values => edit(current => ({ ...current, ...values })),
    finishWith: attempt,
    field: name => ({
      value: formik.values[name],
      onChange: value => edit(current => ({ ...current, [name]: value })),
      stop: stop.name === name ? stop : undefined,
      // Passing through an empty field is no mistake yet.
      onBlur: () => {
        void formik.setFieldTouched(name, formik.values[name] !== '');
      },
      error:
        refused?.name === name
          ? refused.text
          : tried || formik.touched[name]
            ? errors[name]
            : undefined,
    }),
    submit() {
      if (submitting.current) {
        return;
      }
      submitting.current = true;
      setFailure(null);
      setStop({ name: Object.keys(opening).find(name => errors[name]) });
      void formik.submitForm().finally(() => {
        submitting.current = false;
      });
    },
  };
}
