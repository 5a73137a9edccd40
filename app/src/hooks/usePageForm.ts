import { useRef } from 'react';
import type { z } from 'zod';
import { useForm, type FormOptions } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';

/** The form of a `FormPage`. It guards what is typed, and closes once saved. */
export function usePageForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
) {
  // A phone's screen can still be tapped while it slides away.
  const closed = useRef(false);
  const form = useForm({
    ...options,
    onSave: async (input, values) =>
      closed.current ? false : options.onSave(input, values),
    onSaved() {
      closed.current = true;
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);
  return form;
}
