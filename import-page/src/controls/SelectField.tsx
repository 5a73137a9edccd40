import { Field, type FieldProps } from './Field';

interface Props<Value extends string> extends FieldProps {
  value: Value | null | undefined;
  /** Labels by value. */
  options: Record<Value, string>;
  /** The label of choosing nothing, where that is allowed. */
  none?: string;
  onChange(value: Value | undefined): void;
}

export function SelectField<Value extends string>({
  value,
  options,
  none,
  onChange,
  ...field
}: Props<Value>) {
  return (
    <Field {...field}>
      {control => (
        <select
          {...control}
          value={value ?? ''}
          onChange={event =>
            onChange((event.target.value || undefined) as Value | undefined)
          }>
          {none && <option value="">{none}</option>}
          {Object.entries<string>(options).map(([key, label]) => (
            <option key={key} value={key}>
              {label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
