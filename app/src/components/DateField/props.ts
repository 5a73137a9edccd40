import type { FieldProps } from '../../hooks/useForm';
import type { FieldWording } from '../Field';

/** The value is `YYYY-MM-DD`, or '' for none. */
export interface DateFieldProps extends FieldWording, FieldProps<string> {
  /** The last day that the picker offers. */
  latest?: string;
}
