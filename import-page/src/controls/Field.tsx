import { useId, type ReactNode } from 'react';

export interface FieldProps {
  label: string;
  error?: string;
  /** Asks the user to check the value. */
  doubt?: boolean;
  hint?: string;
}

interface Props extends FieldProps {
  children(control: {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }): ReactNode;
}

/** A label above a control, and what there is to say about it below. */
export function Field({ label, error, doubt, hint, children }: Props) {
  const id = useId();
  const tone = error ? 'error' : doubt ? 'doubt' : '';
  return (
    <div className="field stack tight">
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': `${id}-note`,
      })}
      <p id={`${id}-note`} className={`detail ${tone}`}>
        {error ?? hint ?? (doubt && 'Check this: the file leaves it open.')}
      </p>
    </div>
  );
}
